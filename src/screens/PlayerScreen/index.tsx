import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function PlayerScreen(): ReactNode {
  return <Screen />;
}
