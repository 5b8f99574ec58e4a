import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOURS, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import type { ToastViewProps } from '../../context/toast';
import { announceOnIos, shared, Tappable, Words } from '../basics';
import { useWindowShape } from '../layout';

/** The current toast. Its live region stays mounted, or screen readers would miss the change. */
export function ToastView({ message, onClose }: ToastViewProps): ReactElement {
  const { top, right } = useSafeAreaInsets();
  const { landscape, short } = useWindowShape();
  const action = message?.action;
  useEffect(() => announceOnIos(message?.text), [message]);

  return (
    <View
      aria-live="polite"
      style={[
        shared.column,
        styles.place,
        landscape && short && [styles.aside, { paddingRight: right + SPACE.s }],
        action && styles.tappable,
        { top: top + 60 },
      ]}
    >
      {message && (
        <View style={[styles.toast, message.failed && styles.failed]}>
          <Words type="label" colour="onFill" style={[shared.fill, styles.part]}>
            {message.text}
          </Words>
          {action && (
            <Tappable
              style={[shared.centred, styles.part]}
              onPress={() => {
                onClose();
                action.onPress();
              }}
            >
              <Words type="label" colour="blueTint" style={styles.action}>
                {action.label}
              </Words>
            </Tappable>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { pointerEvents: 'none', position: 'absolute' },
  // A phone on its side has Practice's line at the top left, where it must stay readable.
  aside: { paddingLeft: SPACE.s, right: 0, width: '50%' },
  tappable: { pointerEvents: 'box-none' },
  toast: {
    alignItems: 'center',
    backgroundColor: COLOURS.text,
    borderRadius: RADIUS.thumbnail,
    boxShadow: SHADOW.floating,
    flexDirection: 'row',
  },
  failed: { backgroundColor: COLOURS.red },
  part: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  action: { textDecorationLine: 'underline' },
});
