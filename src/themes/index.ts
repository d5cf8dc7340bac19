import { Platform, type TextStyle } from 'react-native';

import type { Genre } from '@/models/epgEvent';

export const colors = {
  background: '#000000',
  surface: '#141417',
  surfaceRaised: '#1A1A1D',
  surfaceActive: '#26262B',
  divider: '#1D1D20',
  track: '#2E2E33',
  outline: '#5A5A60',
  /** Behind a dark logo. A white one has a contrast of 3 on it, should the detection be wrong. */
  logoBackdrop: '#939398',
  text: '#F1F1F1',
  textBody: '#D0D0D4',
  textMuted: '#A3A3A8',
  textOnFill: '#FFFFFF',
  inverse: '#F1F1F1',
  textOnInverse: '#111111',
  textMutedOnInverse: '#55555A',
  accent: '#4D94FF',
  accentFill: '#1866DC',
  record: '#FF6B70',
  recordFill: '#D92D35',
  recordSurface: '#2E0E10',
  success: '#46C47C',
  successSurface: '#0D2417',
  warning: '#F2B53C',
  warningSurface: '#2B2008',
  scrim: 'rgba(0, 0, 0, 0.7)',
  // `surface` and `surfaceActive` over the background, but the time line shows through them.
  guideCell: 'rgba(222, 222, 255, 0.09)',
  guideCellRunning: 'rgba(225, 225, 255, 0.17)',
  /** Over a white picture, only `text` has a contrast of 4.5 on it. */
  videoScrim: 'rgba(0, 0, 0, 0.58)',
  watermark: 'rgba(255, 255, 255, 0.1)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Backgrounds of the artwork fallback. */
export const genreColors: Record<Genre | 'none', string> = {
  drama: '#3B1D3F',
  news: '#15305C',
  show: '#4A1F33',
  sport: '#123D28',
  children: '#4A2C12',
  music: '#2B2259',
  arts: '#44231F',
  society: '#22323F',
  science: '#0F3A42',
  leisure: '#343A14',
  none: '#202028',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = {
  gutter: 16,
  touchTarget: 44,
  control: 48,
  radius: 2,
  sheetRadius: 12,
  formWidth: 560,
  /** The maximum width of a single column of text and rows. */
  contentWidth: 760,
} as const;

export const ARTWORK_ASPECT_RATIO = 16 / 9;

/** Of the artwork that leads a list row. */
export const THUMBNAIL_SIZE = { width: 112, height: 63 };

export const opacities = { pressed: 0.6, disabled: 0.35 } as const;

export const fontFamilies = {
  regular: 'Figtree_400Regular',
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const textStyles = {
  display: { fontFamily: fontFamilies.semiBold, fontSize: 40, lineHeight: 48, letterSpacing: -0.8 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 30, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.semiBold, fontSize: 19, lineHeight: 24 },
  rowTitle: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  tabLabel: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  log: { fontFamily: fontFamilies.monospace, fontSize: 12, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
