import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words, type IconName, type TappableProps } from '../../../components/basics';
import { COLOURS, RADIUS, SPACE, TARGET } from '../../../constants/theme';

interface RoundControlProps extends TappableProps {
  caption: string;
  on?: boolean;
  icon?: IconName;
  /** Shown in place of an icon. */
  letters?: string;
}

/** A disc above its caption, filled while it is on. */
export function RoundControl({ caption, on, icon, letters, ...tappable }: RoundControlProps): ReactElement {
  const colour = on ? 'onFill' : 'blueText';
  return (
    <Tappable {...tappable} style={styles.control}>
      <View style={[shared.centred, styles.disc, on && styles.on]}>
        {icon ? (
          <Icon name={icon} colour={colour} size={20} />
        ) : (
          <Words type="label" colour={colour} allowFontScaling={false}>
            {letters}
          </Words>
        )}
      </View>
      <Words type="caption" colour="supporting" maxFontSizeMultiplier={1.5}>
        {caption}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: SPACE.xs, minWidth: 54, paddingHorizontal: 3 },
  disc: { backgroundColor: COLOURS.blueTint, borderRadius: RADIUS.round, height: TARGET, width: TARGET },
  on: { backgroundColor: COLOURS.blueFill },
});
