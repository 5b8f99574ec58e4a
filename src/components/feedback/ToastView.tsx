import { useEffect, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOURS, RADIUS, SHADOW, SPACE } from '../../constants/theme';
import type { ToastViewProps } from '../../context/toast';
import { announceOnIos, shared, Tappable, Words } from '../basics';
import { useWindowShape } from '../layout';

/** The current toast. Its live region stays mounted, or screen readers would miss the change. */
export function ToastView({ message, edge, onClose }: ToastViewProps): ReactElement {
  const { top, right, bottom } = useSafeAreaInsets();
  const { landscape, short } = useWindowShape();
  const action = message?.action;
  useEffect(() => announceOnIos(message?.text), [message]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.tappable]}>
      <View
        aria-live="polite"
        style={[
          shared.column,
          styles.place,
          edge === 'top' && landscape && short && [styles.aside, { paddingRight: right + SPACE.s }],
          action && styles.tappable,
          edge === 'top' ? { marginTop: top + 60 } : { marginTop: 'auto', marginBottom: bottom + SPACE.l },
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  place: { pointerEvents: 'none' },
  // A phone on its side has Practice's line at the top left, where it must stay readable.
  aside: { alignSelf: 'flex-end', paddingLeft: SPACE.s, width: '50%' },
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
