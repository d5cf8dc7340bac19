import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function LogScreen(): ReactNode {
  return <Screen />;
}
