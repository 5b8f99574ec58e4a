import type { ViewStyle } from 'react-native';

import { RADIUS, SPACE, type TYPE } from '../../../../constants/theme';

/** The size of the line's words, and the styles that arrange the card's parts. */
interface CardLayout extends Partial<Record<'card' | 'top' | 'picture' | 'body', ViewStyle>> {
  type: keyof typeof TYPE;
}

type Conditions = Record<'scored' | 'pictured' | 'long' | 'landscape' | 'short', boolean>;

function typeFor({ scored, long, short }: Conditions): CardLayout['type'] {
  if (long) return short ? 'strong' : 'header';
  if (short) return 'dialogTitle';
  return scored ? 'marked' : 'spoken';
}

/** Puts the picture beside the score, beside the words on a phone that lies on its side, or else above them. */
export function layoutFor(conditions: Conditions): CardLayout {
  const { scored, pictured, long, landscape, short } = conditions;
  const type = typeFor(conditions);
  if (scored) {
    const gap = short ? SPACE.s : SPACE.m;
    return {
      type,
      top: {
        alignItems: 'center',
        flexDirection: 'row',
        gap,
        paddingLeft: gap + SPACE.xs,
        paddingRight: gap,
        paddingTop: gap,
      },
      picture: { borderRadius: RADIUS.thumbnail, width: short ? '20%' : '26%' },
      body: { paddingTop: gap - SPACE.xs },
    };
  }
  if (pictured && landscape && short) {
    return {
      type,
      card: { alignItems: long ? 'flex-start' : 'center', flexDirection: 'row' },
      top: { paddingLeft: SPACE.m, paddingVertical: SPACE.m, width: long ? '20%' : '42%' },
      picture: { borderRadius: RADIUS.thumbnail },
      body: { flex: 1, paddingVertical: SPACE.s },
    };
  }
  const corners = { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card };
  return { type, picture: long && short ? { ...corners, aspectRatio: 3.5 } : corners };
}
