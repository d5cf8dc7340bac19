import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function ExpandChevron({ isExpanded }: { isExpanded: boolean }): ReactNode {
  return <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textMuted" />;
}
