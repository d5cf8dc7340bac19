import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function GuideScreen(): ReactNode {
  return <Screen />;
}
