import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLOURS, SPACE } from '../../constants/theme';
import { shared } from '../basics';

interface PageProps {
  header?: ReactNode;
  /** Stays in view at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Puts the children in a scrolling column. Leave it off when they scroll themselves. */
  scrolls?: boolean;
  /** The tab capsule below already clears the home bar. */
  inTabs?: boolean;
  children?: ReactNode;
}

/** A whole screen. It owns the safe areas and the keyboard, so that no screen has to. */
export function Page({ header, footer, scrolls, inTabs, children }: PageProps): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: inTabs ? 0 : bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[shared.fill, insets]}>
        {header}
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[shared.column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {!!footer && <View style={[shared.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLOURS.page, flex: 1 },
  content: { flexGrow: 1, gap: SPACE.l, paddingVertical: SPACE.l },
  footer: { gap: SPACE.m, paddingVertical: SPACE.m },
});
