const LIGHT_PALETTE = {
  background: '#F4F1EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EAE6DF',
  separator: '#D9D4CB',
  border: '#8A857C',
  text: '#2B2A27',
  textSecondary: '#625E57',
  primary: '#48654F',
  onPrimary: '#FFFFFF',
  primaryBackground: '#DFE9DF',
  warning: '#80530A',
  warningFill: '#B0740F',
  warningBackground: '#FAEBCB',
  danger: '#A13A2F',
  dangerBackground: '#F8E1DC',
};

const DARK_PALETTE: Palette = {
  background: '#191A18',
  surface: '#242623',
  surfaceMuted: '#30332F',
  separator: '#3A3D38',
  border: '#85837C',
  text: '#EFECE6',
  textSecondary: '#B3AFA6',
  primary: '#A5C4A9',
  onPrimary: '#16241A',
  primaryBackground: '#2B3A2E',
  warning: '#EDC174',
  warningFill: '#E0A63C',
  warningBackground: '#3E3118',
  danger: '#F2A398',
  dangerBackground: '#462622',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

/** The only definition of the colors. NativeWind, SVG and the navigation theme all read it. */
export const PALETTES: Record<'light' | 'dark', Palette> = {
  light: LIGHT_PALETTE,
  dark: DARK_PALETTE,
};
