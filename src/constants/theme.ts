import type { TextStyle } from 'react-native';

/** Every pairing that the app uses has a contrast of 4.5 for text, and 3 for icons and edges. */
export const COLOURS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  hairline: '#E2E8F0',
  track: '#C3CEDC',
  text: '#1E293B',
  supporting: '#64748B',
  supportingOnTint: '#475569',
  onFill: '#FFFFFF',
  blueFill: '#1976D2',
  blueText: '#1565C0',
  blueMark: '#1E88E5',
  blueTint: '#E3F2FD',
  greenFill: '#00836B',
  greenText: '#006D59',
  greenTint: '#F0FDF4',
  red: '#D32F2F',
  redTint: '#FEF2F2',
  amberFill: '#F4B942',
  amberMark: '#C46D00',
  amberText: '#A35A00',
  amberHighlight: '#FCD97D',
  amberTint: '#FFFBF0',
  cinema: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shade: 'rgba(0, 0, 0, 0.7)',
  clear: 'rgba(0, 0, 0, 0)',
} as const;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADIUS = { thumbnail: 8, row: 12, card: 16, sheet: 20, round: 999 } as const;

export const SHADOW = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.12)',
} as const;

/** The smallest thing that a thumb can hit. */
export const TARGET = 44;
/** Columns stop growing here, so that a tablet's lines stay readable. */
export const COLUMN_WIDTH = 640;

const type = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TYPE = {
  caption: type('Inter_500Medium', 12, 16),
  groupLabel: { ...type('Inter_600SemiBold', 13, 18), letterSpacing: 0.5, textTransform: 'uppercase' },
  supporting: type('Inter_400Regular', 14, 20),
  label: type('Inter_600SemiBold', 14, 20),
  body: type('Inter_400Regular', 16, 24),
  strong: type('Inter_600SemiBold', 16, 24),
  header: type('Inter_600SemiBold', 18, 24),
  phonetic: type('Inter_400Regular', 18, 26),
  dialogTitle: type('Inter_600SemiBold', 20, 28),
  line: type('Inter_700Bold', 24, 32),
  spoken: type('Inter_600SemiBold', 26, 34),
  marked: type('Inter_600SemiBold', 23, 30),
  pageTitle: type('Inter_700Bold', 28, 36),
  score: type('Inter_700Bold', 32, 40),
} satisfies Record<string, TextStyle>;
