import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function PlaySheetScreen(): ReactNode {
  return <Screen />;
}
