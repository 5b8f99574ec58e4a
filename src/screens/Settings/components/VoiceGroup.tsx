import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, MenuRow, Stepper } from '../../../components/controls';
import { Banner } from '../../../components/feedback';
import { Group } from '../../../components/layout';
import { SPACE } from '../../../constants/theme';
import { useModelVoice } from '../../../context/modelVoice';
import { useSettings } from '../../../context/settings';
import { describeVoiceSwap, voiceInUse } from '../../../services/modelVoice';
import { RATE_RANGE } from '../../../services/settings';
import { VoicePicker } from './VoicePicker';

const HOW_TO_ADD_VOICES = Platform.select({
  ios: 'In the Settings app, open Accessibility, Spoken Content, Voices, English, and download a Premium voice.',
  android:
    'In the Settings app, search for Text-to-speech, open the engine’s settings, and install English voice data.',
  default: 'Add English voices in your computer’s speech settings, then restart the browser.',
});

/** The model voice and its rate. */
export function VoiceGroup(): ReactElement {
  const { settings, changeSettings } = useSettings();
  const { voices } = useModelVoice();
  const [picking, setPicking] = useState(false);
  const voice = voices && voiceInUse(voices, settings.voiceId);
  const swap = voice && describeVoiceSwap(voice, settings.voiceId);

  return (
    <>
      {!!swap && (
        <Banner tone="caution" title={swap}>
          <Button
            label={`Keep ${voice.name}`}
            kind="outline"
            small
            onPress={() => changeSettings({ voiceId: voice.id })}
          />
        </Banner>
      )}
      <Group title="Model voice">
        {voice ? (
          <MenuRow
            icon="person-outline"
            label="Voice"
            detail={`${voice.name} · ${voice.quality}`}
            onPress={() => setPicking(true)}
          />
        ) : (
          <MenuRow
            icon="person-outline"
            label={voices ? 'No offline English voice is installed' : 'Looking for voices…'}
          />
        )}
        <View style={styles.rate}>
          <Stepper
            label="Speech rate"
            value={settings.rate}
            {...RATE_RANGE}
            step={0.1}
            format={(rate) => `${rate.toFixed(1)}×`}
            onChange={(rate) => changeSettings({ rate })}
          />
        </View>
        {voices && !voices.some(({ quality }) => quality === 'Premium') && (
          <MenuRow icon="download-outline" label="Get more voices" detail={HOW_TO_ADD_VOICES} />
        )}
      </Group>
      {picking && voice && (
        <VoicePicker voices={voices} chosenId={voice.id} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ rate: { paddingVertical: SPACE.m } });
