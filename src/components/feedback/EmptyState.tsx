import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { Icon, shared, Words, type IconName } from '../basics';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  sentence: string;
}

/** Stands where content will be, and says how to get some. */
export function EmptyState({ icon, title, sentence }: EmptyStateProps): ReactElement {
  return (
    <View style={[shared.centred, shared.stack, shared.grow, styles.space]}>
      <Icon name={icon} colour="supporting" size={64} />
      <Words type="line" centred>
        {title}
      </Words>
      <Words colour="supporting" centred>
        {sentence}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({ space: { paddingVertical: SPACE.l } });
