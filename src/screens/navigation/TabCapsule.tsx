import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words } from '../../components/basics';
import { useWindowShape } from '../../components/layout';
import { COLOURS, SHADOW, SPACE } from '../../constants/theme';
import type { TabRoutes } from './routes';

const ICONS = { Home: 'home', Favourites: 'star', Settings: 'settings' } as const;

/** The floating tab bar. It takes its own space, so that no content can hide beneath it. */
export function TabCapsule({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { landscape, short } = useWindowShape();
  return (
    <View style={[shared.column, { paddingBottom: Math.max(insets.bottom, short ? SPACE.s : SPACE.l) }]}>
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const icon = ICONS[name as keyof TabRoutes];
          const colour = active ? 'blueText' : 'supporting';
          return (
            <Tappable
              key={key}
              role="tab"
              repeatable
              aria-selected={active}
              onPress={() => navigation.navigate(name)}
              style={[shared.centred, shared.fill, landscape ? styles.wideTab : styles.tab]}
            >
              <Icon name={active ? icon : `${icon}-outline`} colour={colour} />
              <Words type="caption" colour={colour} maxFontSizeMultiplier={1.3}>
                {name}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    backgroundColor: COLOURS.card,
    borderRadius: 28,
    boxShadow: SHADOW.floating,
    flexDirection: 'row',
  },
  tab: { gap: SPACE.xs, paddingVertical: SPACE.m },
  wideTab: { flexDirection: 'row', gap: SPACE.s },
});
