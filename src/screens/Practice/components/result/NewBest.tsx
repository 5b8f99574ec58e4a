import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { Words } from '../../../../components/basics';
import { COLOURS, RADIUS, SPACE } from '../../../../constants/theme';

/** A badge that springs up beside a score that beats every earlier one. */
export function NewBest(): ReactElement {
  const [scale] = useState(() => new Animated.Value(0.6));
  useEffect(() => {
    Animated.spring(scale, { toValue: 1, bounciness: 16, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [scale]);

  return (
    <Animated.View style={[styles.badge, { transform: [{ scale }] }]}>
      <Words type="caption" colour="onFill" maxFontSizeMultiplier={1.4}>
        New best
      </Words>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: COLOURS.greenFill,
    borderRadius: RADIUS.round,
    paddingHorizontal: SPACE.s,
    paddingVertical: 3,
  },
});
