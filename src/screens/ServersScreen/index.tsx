import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function ServersScreen(): ReactNode {
  return <Screen />;
}
