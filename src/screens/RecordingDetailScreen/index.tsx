import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function RecordingDetailScreen(): ReactNode {
  return <Screen />;
}
