import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS, SPACE, TARGET } from '../../constants/theme';
import { shared, Words } from '../basics';
import { IconButton } from '../controls';

interface TopBarProps {
  /** A title, or something to draw in its place. */
  children: ReactNode;
  actions?: ReactNode;
}

/** The bar of a pushed screen: back, a title, and its actions. */
export function TopBar({ children, actions }: TopBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={shared.fill}>
        {typeof children === 'string' ? (
          <Words type="header" role="heading" numberOfLines={1} centred>
            {children}
          </Words>
        ) : (
          children
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderBottomColor: COLOURS.hairline,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
  },
  actions: { alignItems: 'center', flexDirection: 'row', minWidth: TARGET },
});
