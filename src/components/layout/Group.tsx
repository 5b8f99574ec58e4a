import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import { shared, Words } from '../basics';

interface GroupProps {
  title?: string;
  children: ReactNode;
}

/** A white card of ruled rows, under an optional title. */
export function Group({ title, children }: GroupProps): ReactElement {
  return (
    <View style={[shared.card, styles.group]}>
      {!!title && (
        <Words type="groupLabel" colour="supporting" role="heading" style={styles.title}>
          {title}
        </Words>
      )}
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={(index > 0 || !!title) && shared.ruled}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.l },
  title: { paddingVertical: SPACE.m },
});
