import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';

import { shared } from '../../../components/basics';
import { useWindowShape } from '../../../components/layout';
import { SPACE } from '../../../constants/theme';
import type { Practice } from '../hooks/usePractice';

/** A scrolling column, which returns to its top for each new target, take or result. */
export function Column({ practice, children }: { practice: Practice; children: ReactNode }): ReactElement {
  const { target, results, handsFreeTry, session } = practice;
  const { landscape } = useWindowShape();
  const scroller = useRef<ScrollView>(null);
  const attemptId = results.awaited?.attemptId ?? results.shown?.id;

  useEffect(() => {
    scroller.current?.scrollTo({ y: 0 });
  }, [target.line.id, target.part, attemptId]);

  return (
    <ScrollView
      ref={scroller}
      style={shared.fill}
      contentContainerStyle={[shared.column, styles.content, landscape && styles.half]}
    >
      {children}
      {/* A tap anywhere stops a hands-free run, while a drag still scrolls a long line. */}
      {handsFreeTry !== null && (
        <Pressable aria-hidden tabIndex={-1} onPress={session.stop} style={StyleSheet.absoluteFill} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACE.m,
    paddingBottom: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.s,
  },
  half: { gap: SPACE.s, paddingBottom: SPACE.s, paddingHorizontal: SPACE.s },
});
