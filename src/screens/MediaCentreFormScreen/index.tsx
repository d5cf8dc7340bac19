import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function MediaCentreFormScreen(): ReactNode {
  return <Screen />;
}
