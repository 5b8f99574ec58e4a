import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS, RADIUS } from '../../constants/theme';
import { Icon, shared, Words, type IconName } from '../basics';
import { useWindowShape } from '../layout';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  sentence: string;
}

/** Stands where content will be, and says how to get some. */
export function EmptyState({ icon, title, sentence }: EmptyStateProps): ReactElement {
  const { landscape, short } = useWindowShape();
  return (
    <View style={[shared.centred, shared.stack, shared.grow]}>
      {!(landscape && short) && (
        <View style={[shared.centred, styles.disc, short && styles.smallDisc]}>
          <Icon name={icon} colour="blueMark" size={short ? 32 : 56} />
        </View>
      )}
      <Words type="line" centred>
        {title}
      </Words>
      <Words colour="supporting" centred>
        {sentence}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { backgroundColor: COLOURS.blueTint, borderRadius: RADIUS.round, height: 120, width: 120 },
  smallDisc: { height: 64, width: 64 },
});
