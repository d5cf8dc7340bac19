import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function ChannelsScreen(): ReactNode {
  return <Screen />;
}
