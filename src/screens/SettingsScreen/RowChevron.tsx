import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';

export function RowChevron(): ReactNode {
  return <Icon name="chevron-right" size={20} color="textMuted" />;
}
