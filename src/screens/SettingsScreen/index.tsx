import type { ReactNode } from 'react';

import { Screen } from '@/layouts/Screen';

export function SettingsScreen(): ReactNode {
  return <Screen />;
}
