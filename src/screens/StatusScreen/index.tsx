import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function StatusScreen(): ReactNode {
  return <Screen />;
}
