import { Lucide, type LucideIconName } from '@react-native-vector-icons/lucide/static';
import type { ReactNode } from 'react';

import { type ColorName, colors } from '@/themes';

export type IconName = LucideIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  return <Lucide name={name} size={size} color={colors[color]} aria-hidden />;
}
