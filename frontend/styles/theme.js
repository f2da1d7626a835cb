export const COLORS = {
  page: '#0B0F19',
  card: '#111827',
  raised: '#1F2937',
  tabBar: '#0C1322',
  border: '#FFFFFF14',
  inputBorder: '#FFFFFF26',
  scrim: '#05080FCC',
  text: '#F9FAFB',
  textSoft: '#D1D5DB',
  textSecondary: '#9CA3AF',
  onAccent: '#0B0F19',
  hangUp: '#DC2626',
};

/** Derives the translucent variants of a six-digit hex `color`: 5%, 14%, 25% and 35% alpha. */
function createTone(color) {
  return { color, faint: `${color}0D`, tint: `${color}24`, glow: `${color}40`, border: `${color}59` };
}

export const TONES = {
  brand: createTone('#22D3EE'),
  access: createTone('#60A5FA'),
  parcels: createTone('#FBBF24'),
  calls: createTone('#34D399'),
  chat: createTone('#A78BFA'),
  log: createTone('#CBD5E1'),
  success: createTone('#34D399'),
  warning: createTone('#FBBF24'),
  danger: createTone('#F87171'),
  neutral: createTone('#CBD5E1'),
};

export const SPACING = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tag: 6, input: 12, button: 16, card: 20, hero: 28, full: 999 };

export const SIZES = {
  border: 1,
  stroke: 3,
  dot: 7,
  badge: 20,
  iconTile: 46,
  touchTarget: 48,
  input: 50,
  button: 56,
  tabBar: 66,
  disc: 72,
  rail: 84,
  tile: 92,
  logo: 112,
  viewfinder: 240,
  messageWidth: 320,
  listWidth: 360,
  formWidth: 560,
  shortWindowHeight: 720,
  tabletWidth: 768,
};

export const ICON_SIZES = { sm: 16, md: 20, lg: 24, xl: 32 };

export const SHADOWS = { floating: '0 8px 24px #00000073' };

export const OPACITY = { pressed: 0.7, disabled: 0.4 };

export const DURATIONS = { transition: 200, pulse: 800 };

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
};

function createTextStyle(fontFamily, fontSize, lineHeight, color = COLORS.text) {
  return { fontFamily, fontSize, lineHeight, color };
}

export const TYPOGRAPHY = {
  label: {
    ...createTextStyle(FONTS.bold, 12, 16, COLORS.textSecondary),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: createTextStyle(FONTS.regular, 12, 16, COLORS.textSecondary),
  pill: createTextStyle(FONTS.bold, 12, 16),
  tileLabel: createTextStyle(FONTS.semibold, 13, 18),
  secondary: createTextStyle(FONTS.regular, 14, 20, COLORS.textSecondary),
  secondaryStrong: createTextStyle(FONTS.semibold, 14, 20),
  body: createTextStyle(FONTS.regular, 16, 22),
  bodyStrong: createTextStyle(FONTS.semibold, 16, 22),
  button: createTextStyle(FONTS.bold, 17, 22),
  heading: { ...createTextStyle(FONTS.bold, 19, 24), letterSpacing: -0.2 },
  title: { ...createTextStyle(FONTS.extrabold, 24, 30), letterSpacing: -0.4 },
  stat: { ...createTextStyle(FONTS.extrabold, 28, 32), letterSpacing: -0.4 },
  hero: { ...createTextStyle(FONTS.extrabold, 34, 40), letterSpacing: -0.6 },
  display: { ...createTextStyle(FONTS.extrabold, 48, 56), letterSpacing: -1 },
};
