import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function RecordingsScreen(): ReactNode {
  return <Screen />;
}
