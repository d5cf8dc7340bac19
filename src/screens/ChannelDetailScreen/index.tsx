import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function ChannelDetailScreen(): ReactNode {
  return <Screen />;
}
