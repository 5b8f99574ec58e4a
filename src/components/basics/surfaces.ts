import { StyleSheet } from 'react-native';

import { COLOURS, COLUMN_WIDTH, RADIUS, SHADOW, SPACE, TYPE } from '../../constants/theme';

const column = {
  alignSelf: 'center',
  maxWidth: COLUMN_WIDTH,
  paddingHorizontal: SPACE.gutter,
  width: '100%',
} as const;

/** The surfaces and arrangements that recur on every screen. */
export const shared = StyleSheet.create({
  card: { backgroundColor: COLOURS.card, borderRadius: RADIUS.sheet, boxShadow: SHADOW.card },
  listRow: {
    backgroundColor: COLOURS.card,
    borderColor: COLOURS.hairline,
    borderRadius: RADIUS.row,
    borderWidth: 1,
  },
  textBox: {
    backgroundColor: COLOURS.card,
    borderColor: COLOURS.supporting,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    color: COLOURS.text,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
  },
  ruled: { borderTopColor: COLOURS.hairline, borderTopWidth: 1 },
  column,
  listItem: { ...column, paddingBottom: SPACE.m },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACE.m },
  wrappingRow: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  stack: { gap: SPACE.m },
  centred: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
});
