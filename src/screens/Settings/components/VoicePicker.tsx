import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, shared, Tappable, Words } from '../../../components/basics';
import { IconButton } from '../../../components/controls';
import { Sheet } from '../../../components/layout';
import { COLOURS, RADIUS, SPACE } from '../../../constants/theme';
import { useModelVoice } from '../../../context/modelVoice';
import { useServices } from '../../../context/services';
import { useSettings } from '../../../context/settings';
import type { ModelVoice } from '../../../services/modelVoice';

interface VoicePickerProps {
  voices: ModelVoice[];
  chosenId: string;
  onClose: () => void;
}

const PREVIEW = 'Listen closely, then say it back to me.';

/** Every offline English voice, each with its quality and a preview. */
export function VoicePicker({ voices, chosenId, onClose }: VoicePickerProps): ReactElement {
  const { changeSettings } = useSettings();
  const { sound } = useServices();
  const { reading } = useModelVoice();
  // A toast would be hidden behind the sheet, so a failure shows on the voice's own row.
  const [failedId, setFailedId] = useState<string | null>(null);

  useEffect(() => sound.stop, [sound]);

  function preview(id: string): void {
    setFailedId(null);
    sound.play('voice', reading(PREVIEW, { voiceId: id })).catch(() => setFailedId(id));
  }

  return (
    <Sheet title="Model voice" onClose={onClose}>
      <View>
        {voices.map(({ id, name, accent, quality }) => (
          <View key={id} style={[shared.row, styles.row, id === chosenId && styles.chosen]}>
            <Tappable
              role="radio"
              aria-checked={id === chosenId}
              onPress={() => changeSettings({ voiceId: id })}
              style={[shared.row, shared.fill]}
            >
              <Icon name={id === chosenId ? 'radio-button-on' : 'radio-button-off'} size={22} />
              <View style={shared.fill}>
                <Words type="strong">{name}</Words>
                <View style={shared.wrappingRow}>
                  <Words type="supporting" colour="supportingOnTint">
                    {accent}
                  </Words>
                  <Pill text={quality} tone={quality === 'Default' ? 'plain' : 'green'} />
                </View>
                {id === failedId && (
                  <Words type="label" role="alert">
                    This voice could not speak. Try another.
                  </Words>
                )}
              </View>
            </Tappable>
            <IconButton
              icon="volume-high"
              label={`Preview ${name}`}
              colour="blueText"
              onPress={() => preview(id)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.row, padding: SPACE.s },
  chosen: { backgroundColor: COLOURS.blueTint },
});
