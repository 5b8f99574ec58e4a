import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { useCurrentSound } from '../../../context/sounds';
import type { Movie } from '../../../types/library';
import type { Original } from '../hooks/useOriginal';
import { RoundControl } from './RoundControl';

interface ListenControlsProps {
  movie: Movie;
  original: Original;
  speakable: boolean;
  onModelVoice: () => void;
}

/** The round controls for hearing a line: original, loop, speed, model voice and translation. */
export function ListenControls({
  movie,
  original,
  speakable,
  onModelVoice,
}: ListenControlsProps): ReactElement {
  const { settings, changeSettings } = useSettings();
  const speaking = useCurrentSound() === 'voice';
  const korean = settings.subtitleLang === 'ko';
  const unplayable = original.range === null;

  return (
    <View style={styles.controls}>
      <RoundControl
        caption="Original"
        aria-label={original.playing ? 'Stop Original' : 'Play Original'}
        on={original.playing}
        disabled={unplayable}
        onPress={original.toggle}
        icon={original.playing ? 'stop' : 'play'}
      />
      {!unplayable && (
        <>
          <RoundControl
            caption={original.looping ? 'Loop on' : 'Loop off'}
            role="switch"
            aria-label="Loop"
            aria-checked={original.looping}
            on={original.looping}
            onPress={original.toggleLooping}
            icon="repeat"
          />
          <RoundControl
            caption="Speed"
            aria-label={`Speed ${original.speed}×`}
            on={original.speed !== 1}
            onPress={original.cycleSpeed}
            letters={`${String(original.speed).replace(/^0/, '')}×`}
          />
        </>
      )}
      <RoundControl
        caption="Voice"
        aria-label={speaking ? 'Stop Model Voice' : 'Play Model Voice'}
        on={speaking}
        disabled={!speakable}
        onPress={onModelVoice}
        icon={speaking ? 'stop' : 'volume-high'}
      />
      {movie.hasKorean && (
        <RoundControl
          caption="Korean"
          role="switch"
          aria-label="Korean translation"
          aria-checked={korean}
          on={korean}
          onPress={() => changeSettings({ subtitleLang: korean ? 'en' : 'ko' })}
          letters="KO"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingBottom: SPACE.m,
    rowGap: SPACE.s,
  },
});
