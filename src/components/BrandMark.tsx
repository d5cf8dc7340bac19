import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import brandMark from '@/assets/brand-mark.png';

export function BrandMark({ size }: { size: number }): ReactNode {
  return <Image source={brandMark} contentFit="contain" style={{ width: size, height: size }} />;
}
