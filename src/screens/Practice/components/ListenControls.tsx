import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, shared, Tappable, Words, type Colour, type TappableProps } from '../../../components/basics';
import { COLOURS, RADIUS, SPACE, TARGET } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { useCurrentSound } from '../../../context/sounds';
import type { Movie } from '../../../types/library';
import type { Original } from '../hooks/useOriginal';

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
      <Circle
        caption="Original"
        aria-label={original.playing ? 'Stop Original' : 'Play Original'}
        on={original.playing}
        disabled={unplayable}
        onPress={original.toggle}
        face={(colour) => <Icon name={original.playing ? 'stop' : 'play'} colour={colour} size={20} />}
      />
      {!unplayable && (
        <>
          <Circle
            caption={original.looping ? 'Loop on' : 'Loop off'}
            role="switch"
            aria-label="Loop"
            aria-checked={original.looping}
            on={original.looping}
            onPress={original.toggleLooping}
            face={(colour) => <Icon name="repeat" colour={colour} size={22} />}
          />
          <Circle
            caption="Speed"
            aria-label={`Speed ${original.speed}×`}
            on={original.speed !== 1}
            onPress={original.cycleSpeed}
            face={(colour) => (
              <Letters colour={colour} text={`${String(original.speed).replace(/^0/, '')}×`} />
            )}
          />
        </>
      )}
      <Circle
        caption="Voice"
        aria-label={speaking ? 'Stop Model Voice' : 'Play Model Voice'}
        on={speaking}
        disabled={!speakable}
        onPress={onModelVoice}
        face={(colour) => <Icon name={speaking ? 'stop' : 'volume-high'} colour={colour} size={20} />}
      />
      {movie.hasKorean && (
        <Circle
          caption="Korean"
          role="switch"
          aria-label="Korean translation"
          aria-checked={korean}
          on={korean}
          onPress={() => changeSettings({ subtitleLang: korean ? 'en' : 'ko' })}
          face={(colour) => <Letters colour={colour} text="KO" />}
        />
      )}
    </View>
  );
}

interface CircleProps extends TappableProps {
  caption: string;
  on: boolean;
  face: (colour: Colour) => ReactNode;
}

function Circle({ caption, on, face, ...tappable }: CircleProps): ReactElement {
  return (
    <Tappable {...tappable} style={styles.control}>
      <View style={[shared.centred, styles.circle, on && styles.on]}>{face(on ? 'onFill' : 'blueText')}</View>
      <Words type="caption" colour="supporting" maxFontSizeMultiplier={1.5}>
        {caption}
      </Words>
    </Tappable>
  );
}

function Letters({ text, colour }: { text: string; colour: Colour }): ReactElement {
  return (
    <Words type="label" colour={colour} allowFontScaling={false}>
      {text}
    </Words>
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
  control: { alignItems: 'center', gap: SPACE.xs, minWidth: 54, paddingHorizontal: 3 },
  circle: { backgroundColor: COLOURS.blueTint, borderRadius: RADIUS.round, height: TARGET, width: TARGET },
  on: { backgroundColor: COLOURS.blueFill },
});
