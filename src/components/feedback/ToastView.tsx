import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOURS, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import type { ToastMessage } from '../../context/toast';
import { announceOnIos, shared, Words } from '../basics';

/** The current toast. Its live region stays mounted, or screen readers would miss the change. */
export function ToastView({ message }: { message: ToastMessage | null }): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => announceOnIos(message?.text), [message]);

  return (
    <View aria-live="polite" style={[shared.column, styles.place, { top: top + 60 }]}>
      {message && (
        <View style={[styles.toast, message.failed && styles.failed]}>
          <Words type="label" colour="onFill">
            {message.text}
          </Words>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { pointerEvents: 'none', position: 'absolute' },
  toast: {
    backgroundColor: COLOURS.text,
    borderRadius: RADIUS.thumbnail,
    boxShadow: SHADOW.floating,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
  failed: { backgroundColor: COLOURS.red },
});
