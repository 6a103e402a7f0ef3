import type { TextStyle } from 'react-native';

import type { Category } from '@/models/case';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 8,
  thumbnail: 12,
  button: 14,
  card: 16,
  panel: 22,
  sheet: 28,
  pill: 999,
} as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  serif: 'Fraunces-SemiBold',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 28 },
  section: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  smallLabel: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  captionLabel: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** White text reaches a contrast of 4.5:1 on each of these. */
export const categoryFills: Record<Category, string> = {
  haunting: '#7C4DDB',
  ghost_lore: '#0A7F8D',
  cryptid: '#35862F',
  uap: '#937000',
  strange_story: '#CF3478',
  odd_history: '#C0541A',
};

const lightColors = {
  background: '#F2EFE9',
  surface: '#FFFFFF',
  /** The selected segment of a control that lies on `track`. */
  surfaceRaised: '#FFFFFF',
  track: '#E6E2DA',
  border: 'rgba(28, 28, 30, 0.12)',
  glassTint: 'rgba(255, 255, 255, 0.7)',
  scrim: 'rgba(12, 12, 24, 0.5)',
  shadow: 'rgba(28, 28, 46, 0.16)',
  text: '#1C1C1E',
  textSecondary: '#636368',
  link: '#0059CC',
  linkFill: '#DFE9F5',
  primary: '#0066CC',
  /** Text and icons on `primary` and the category fills. */
  onFill: '#FFFFFF',
  /** Behind night artwork, in both themes. */
  night: '#0C0E2A',
  warning: '#755700',
  warningFill: '#F6EAC4',
  success: '#256B22',
  successFill: '#DDEFD9',
  error: '#C62828',
  errorFill: '#FCECEA',
  mapLand: '#F4F1E9',
  mapWater: '#8CC0E4',
  mapBorder: '#B9B09A',
  routeLine: '#0B6ED6',
  routeCasing: '#FFFFFF',
  ...categoryFills,
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#1C1C2E',
    surface: '#252538',
    surfaceRaised: '#4A4A66',
    track: '#2F2F45',
    border: 'rgba(242, 242, 247, 0.12)',
    glassTint: 'rgba(37, 37, 56, 0.7)',
    scrim: 'rgba(4, 4, 12, 0.66)',
    shadow: 'rgba(0, 0, 0, 0.36)',
    text: '#F2F2F7',
    textSecondary: '#A9A9C0',
    link: '#6CB4FF',
    linkFill: '#263554',
    primary: '#0A6CDF',
    onFill: '#FFFFFF',
    night: '#0C0E2A',
    warning: '#F5D65B',
    warningFill: '#40392F',
    success: '#8FDB7A',
    successFill: '#2A4037',
    error: '#FF8A80',
    errorFill: '#462C3A',
    mapLand: '#18262E',
    mapWater: '#15405C',
    mapBorder: '#5C6E82',
    routeLine: '#409CFF',
    routeCasing: '#0B1620',
    haunting: '#B79CFF',
    ghost_lore: '#5FD6E0',
    cryptid: '#8FDB7A',
    uap: '#F5D65B',
    strange_story: '#FF93BE',
    odd_history: '#FFA970',
  },
};
