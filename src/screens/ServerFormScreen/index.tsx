import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function ServerFormScreen(): ReactNode {
  return <Screen />;
}
