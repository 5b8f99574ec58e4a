import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TARGET } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { LOOP_MODES, SPEEDS, type Speaker } from '../../../features/practice';
import type { Settings } from '../../../services/settings';
import type { Practice } from '../hooks/usePractice';
import { RoundControl } from './RoundControl';

interface ListenControlsProps {
  practice: Practice;
  /** False while a call or the lock screen has the film paused. */
  filmRunning: boolean;
}

const LOOP_FACES = {
  on: { caption: 'Loop', 'aria-label': 'Loop on', icon: 'repeat' },
  gap: { caption: 'Gap', 'aria-label': 'Loop with a gap', icon: 'chatbubble-ellipses-outline' },
  off: { caption: 'Loop off', 'aria-label': 'Loop off', icon: 'repeat' },
} as const;

const after = <Choice,>(current: Choice, choices: readonly Choice[]): Choice =>
  choices[(choices.indexOf(current) + 1) % choices.length];

/** The round controls: the two speakers, and how either is repeated. */
export function ListenControls({ practice, filmRunning }: ListenControlsProps): ReactElement {
  const { phase, target, handsFreeTry, session } = practice;
  const { settings, changeSettings } = useSettings();
  const { loop, speed, handsFree } = settings;
  const heard = phase.name === 'listening' ? phase.speaker : null;
  const playing = { actor: heard === 'actor' && filmRunning, voice: heard === 'voice' };

  const toggle = (speaker: Speaker): void => (playing[speaker] ? session.stop() : session.listen(speaker));

  function choose(change: Partial<Settings>): void {
    session.interrupt();
    changeSettings(change);
    if (change.handsFree && target.speakable) session.startHandsFree();
  }

  return (
    <View style={styles.controls}>
      <RoundControl
        caption="Original"
        aria-label={playing.actor ? 'Stop Original' : 'Play Original'}
        icon={playing.actor ? 'stop' : 'play'}
        on={playing.actor}
        disabled={!target.range}
        onPress={() => toggle('actor')}
        {...slot}
      />
      <RoundControl
        caption="Voice"
        aria-label={playing.voice ? 'Stop Model Voice' : 'Play Model Voice'}
        icon={playing.voice ? 'stop' : 'volume-high'}
        on={playing.voice}
        disabled={!target.speakable}
        onPress={() => toggle('voice')}
        {...slot}
      />
      <RoundControl
        {...LOOP_FACES[loop]}
        chosen={loop !== 'off'}
        onPress={() => choose({ loop: after(loop, LOOP_MODES) })}
        {...slot}
      />
      <RoundControl
        caption="Speed"
        aria-label={`Speed ${speed}×`}
        letters={`${String(speed).replace(/^0/, '')}×`}
        chosen={speed !== 1}
        onPress={() => choose({ speed: after(speed, SPEEDS) })}
        {...slot}
      />
      <RoundControl
        caption="Hands-free"
        role="switch"
        aria-label="Hands-free"
        aria-checked={handsFree}
        icon="infinite"
        chosen={handsFree}
        on={handsFreeTry !== null}
        onPress={() => choose({ handsFree: !handsFree })}
        repeatable
        style={[styles.slot, styles.wide]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
  slot: { flex: 1, minWidth: TARGET, paddingHorizontal: 0 },
  wide: { minWidth: 72 },
});

/** Equal widths, so that a changed caption moves nothing. */
const slot = { repeatable: true, style: styles.slot };
