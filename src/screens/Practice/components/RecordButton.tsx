import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, shared, Tappable, Words, type IconName } from '../../../components/basics';
import { useWindowShape } from '../../../components/layout';
import { COLOURS, RADIUS, SHADOW, SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import type { Practice } from '../hooks/usePractice';
import { Waveform } from './Waveform';

interface Face {
  icon: IconName;
  text: string;
  /** For screen readers, where the text alone says too little. */
  label?: string;
}

function faceOf({ phase, handsFreeTry, results }: Practice, handsFree: boolean): Face {
  if (phase.name === 'recording') return { icon: 'stop', text: 'Stop', label: 'Stop recording' };
  if (handsFreeTry !== null) return { icon: 'stop', text: 'Stop', label: 'Stop hands-free' };
  if (phase.name === 'opening') return { icon: 'mic', text: 'Starting…' };
  if (handsFree) return { icon: 'infinite', text: 'Start', label: 'Start hands-free' };
  return { icon: 'mic', text: results.fresh || results.awaited ? 'Retry' : 'Record' };
}

/** The main button. It turns red, and holds the waveform, only once the microphone is live. */
export function RecordButton({ practice }: { practice: Practice }): ReactElement {
  const { phase, target, session } = practice;
  const { handsFree } = useSettings().settings;
  const { short } = useWindowShape();
  const { icon, text, label = text } = faceOf(practice, handsFree);
  const recording = phase.name === 'recording';

  return (
    <Tappable
      aria-label={label}
      disabled={!target.speakable}
      repeatable
      onPress={() => session.toggleRecording(handsFree)}
      style={[shared.centred, styles.button, short && styles.short, recording && styles.recording]}
    >
      <Icon name={icon} colour="onFill" size={22} />
      {recording ? (
        <Waveform take={phase.take} />
      ) : (
        <Words type="header" colour="onFill" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {text}
        </Words>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    backgroundColor: COLOURS.blueFill,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.s,
    height: 60,
    maxWidth: 320,
    paddingHorizontal: SPACE.l,
  },
  short: { height: 50 },
  recording: { backgroundColor: COLOURS.red },
});
