import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function MuxesScreen(): ReactNode {
  return <Screen />;
}
