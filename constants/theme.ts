const dark = {
  page: '#0D1117',
  card: '#161B22',
  /** A surface that sits on a card. */
  raised: '#21262D',
  border: '#21262D',
  borderStrong: '#30363D',
  /** The outline of a control, which needs 3:1 against the page. */
  outline: '#636C76',
  text: '#FFFFFF',
  secondary: '#8B949E',
  /** A fill, always under `onAccent`. Amber text uses `accentText`. */
  accent: '#F5A623',
  onAccent: '#0D1117',
  accentText: '#F5A623',
  accentWash: 'rgba(245, 166, 35, 0.12)',
  success: '#28A745',
  successWash: 'rgba(40, 167, 69, 0.08)',
  danger: '#F85149',
  dangerWash: 'rgba(248, 81, 73, 0.08)',
  coral: '#FF6B6B',
  teal: '#4ECDC4',
  yellow: '#FFE66D',
  /** The top of Today's gradient: the brightest amber that keeps the greeting readable. */
  glow: '#9A6410',
  scrim: 'rgba(1, 4, 9, 0.72)',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  ...dark,
  page: '#F8F9FA',
  card: '#FFFFFF',
  raised: '#EEF0F2',
  border: '#DEE2E6',
  borderStrong: '#CED4DA',
  outline: '#868E96',
  text: '#212529',
  secondary: '#5C646C',
  accentText: '#9A5B00',
  accentWash: 'rgba(245, 166, 35, 0.14)',
  success: '#177532',
  successWash: 'rgba(26, 127, 55, 0.06)',
  danger: '#CF222E',
  dangerWash: 'rgba(207, 34, 46, 0.06)',
  coral: '#D9480F',
  teal: '#0B8A82',
  yellow: '#9C8200',
  glow: '#F5A623',
  scrim: 'rgba(33, 37, 41, 0.5)',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };
export type Space = keyof typeof space;

export const radius = { input: 8, card: 12, large: 16, pill: 999 };

export const typeScale = {
  display: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  figure: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const layout = {
  touchTarget: 44,
  /** From here, tabs become a side bar and staff screens show list and detail together. */
  wideFrom: 900,
  tabBar: 58,
  sideBar: 232,
  narrowColumn: 460,
  column: 720,
  wideColumn: 1240,
};
