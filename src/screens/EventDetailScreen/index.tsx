import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function EventDetailScreen(): ReactNode {
  return <Screen />;
}
