import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOURS, COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { shared, Tappable, TapShield, Words } from '../basics';
import { IconButton } from '../controls';

interface SheetProps {
  title: string;
  /** Shown in place of the title, which still names the sheet for screen readers. */
  heading?: ReactNode;
  /** Holds it open while its work is under way. */
  busy?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, heading, busy, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => busy || onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + SPACE.l }]}>
        <Tappable
          aria-hidden
          tabIndex={-1}
          disabled={busy}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={[shared.row, styles.heading]}>
            <View style={shared.fill}>
              {heading ?? (
                <Words type="dialogTitle" role="heading" numberOfLines={2}>
                  {title}
                </Words>
              )}
            </View>
            <IconButton icon="close" label="Close" disabled={busy} onPress={onClose} />
          </View>
          {/* The key starts each step of a sheet at its top. */}
          <ScrollView key={title} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', backgroundColor: COLOURS.scrim, flex: 1, justifyContent: 'flex-end' },
  sheet: {
    backgroundColor: COLOURS.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    flexShrink: 1,
    maxWidth: COLUMN_WIDTH,
    width: '100%',
  },
  heading: { paddingLeft: SPACE.gutter, paddingRight: SPACE.s, paddingTop: SPACE.m },
  content: { gap: SPACE.l, padding: SPACE.gutter, paddingTop: SPACE.s },
});
