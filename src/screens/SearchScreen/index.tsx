import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function SearchScreen(): ReactNode {
  return <Screen />;
}
