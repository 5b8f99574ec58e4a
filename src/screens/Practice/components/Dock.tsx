import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { shared } from '../../../components/basics';
import { IconButton } from '../../../components/controls';
import { useWindowShape } from '../../../components/layout';
import { COLOURS, SPACE } from '../../../constants/theme';
import type { Practice } from '../hooks/usePractice';
import { ListenControls } from './ListenControls';
import { RecordButton } from './RecordButton';

/** The controls, which never move or scroll: the ways to listen, above Record between previous and next. */
export function Dock({ practice, filmRunning }: { practice: Practice; filmRunning: boolean }): ReactElement {
  const { steps, session } = practice;
  const { landscape, short } = useWindowShape();
  const { bottom } = useSafeAreaInsets();
  const underHomeBar = { marginBottom: -bottom, paddingBottom: bottom };

  const stepping = (step: (() => void) | null) =>
    ({
      colour: 'blueText',
      fill: 'blueTint',
      repeatable: true,
      disabled: !step,
      onPress() {
        session.stop();
        step?.();
      },
    }) as const;

  return (
    <View style={!landscape && [shared.ruled, styles.surface, underHomeBar]}>
      <View style={[shared.column, styles.dock, short && styles.short]}>
        <ListenControls practice={practice} filmRunning={filmRunning} />
        <View style={[shared.row, shared.centred, styles.buttons]}>
          <IconButton icon="chevron-back" label="Previous line" {...stepping(steps.previous)} />
          <RecordButton practice={practice} />
          <IconButton icon="chevron-forward" label="Next line" {...stepping(steps.next)} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: COLOURS.card },
  dock: { gap: SPACE.m, paddingBottom: SPACE.l, paddingHorizontal: SPACE.xs, paddingTop: SPACE.m },
  short: { gap: SPACE.xs, paddingBottom: SPACE.s, paddingTop: SPACE.s },
  buttons: { paddingHorizontal: SPACE.m },
});
