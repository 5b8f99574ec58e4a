import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words, type IconName, type TappableProps } from '../../../components/basics';
import { COLOURS, RADIUS, SPACE, TARGET } from '../../../constants/theme';

interface RoundControlProps extends TappableProps {
  caption: string;
  /** It is at work now. */
  on?: boolean;
  /** It is a setting that is switched on. */
  chosen?: boolean;
  icon?: IconName;
  /** Shown in place of an icon. */
  letters?: string;
}

/** A disc above its caption: ringed while it is chosen, and filled while it is at work. */
export function RoundControl({
  caption,
  on,
  chosen,
  icon,
  letters,
  style,
  ...tappable
}: RoundControlProps): ReactElement {
  const colour = on ? 'onFill' : 'blueText';
  return (
    <Tappable {...tappable} style={[styles.control, style]}>
      <View style={[shared.centred, styles.disc, chosen && styles.chosen, on && styles.on]}>
        {icon ? (
          <Icon name={icon} colour={colour} size={20} />
        ) : (
          <Words type="label" colour={colour} allowFontScaling={false}>
            {letters}
          </Words>
        )}
      </View>
      <Words type="caption" colour="supporting" centred maxFontSizeMultiplier={1.25}>
        {caption}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: SPACE.xs, minWidth: 54, paddingHorizontal: 3 },
  disc: { backgroundColor: COLOURS.blueTint, borderRadius: RADIUS.round, height: TARGET, width: TARGET },
  chosen: { borderColor: COLOURS.blueFill, borderWidth: 2 },
  on: { backgroundColor: COLOURS.blueFill },
});
