import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable } from '../../../components/basics';
import { IconButton } from '../../../components/controls';
import { useWindowShape } from '../../../components/layout';
import { COLOURS, RADIUS, SHADOW, SPACE } from '../../../constants/theme';
import type { Recorder } from '../hooks/useRecorder';
import type { Steps } from '../hooks/useSteps';
import { Waveform } from './Waveform';

interface RecordDockProps {
  recorder: Recorder;
  steps: Steps;
  speakable: boolean;
  /** Prompts that must stay in view, above the buttons. */
  children: ReactNode;
}

/** Record between previous and next, always under the thumb, with the waveform while it listens. */
export function RecordDock({
  recorder: { live, toggle },
  steps,
  speakable,
  children,
}: RecordDockProps): ReactElement {
  const { landscape, short } = useWindowShape();
  const size = short ? 56 : 72;
  const step = { colour: 'blueText', fill: 'blueTint', style: styles.step } as const;

  return (
    <View style={[shared.column, styles.dock, short && styles.shortDock, !landscape && shared.ruled]}>
      {children}
      {live && <Waveform take={live} />}
      <View style={styles.buttons}>
        <IconButton
          {...step}
          icon="chevron-back"
          label="Previous line"
          disabled={!steps.previous}
          onPress={steps.previous}
        />
        <Tappable
          aria-label={live ? 'Stop recording' : 'Record'}
          disabled={!speakable}
          onPress={toggle}
          style={[shared.centred, styles.disc, !!live && styles.recording, { height: size, width: size }]}
        >
          <Icon name={live ? 'stop' : 'mic'} colour="onFill" size={size * 0.45} />
        </Tappable>
        <IconButton
          {...step}
          icon="chevron-forward"
          label="Next line"
          disabled={!steps.next}
          onPress={steps.next}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { gap: SPACE.s, paddingBottom: SPACE.l, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  shortDock: { paddingBottom: SPACE.s, paddingTop: SPACE.xs },
  buttons: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-evenly' },
  step: { height: 48, width: 48 },
  disc: { backgroundColor: COLOURS.blueFill, borderRadius: RADIUS.round, boxShadow: SHADOW.floating },
  recording: { backgroundColor: COLOURS.red },
});
