import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Pill, shared } from '../../../components/basics';
import { IconButton } from '../../../components/controls';
import { SPACE } from '../../../constants/theme';
import type { Playlist, PlaylistStep } from '../../../features/looping';
import { useStack } from '../../navigation/routes';

interface PlayerTopBarProps {
  playlist: Playlist;
  step: PlaylistStep | null;
  onAdjust: () => void;
}

const OVER_PICTURE = { colour: 'onFill', fill: 'shade' } as const;

/** Back, the counts of lines, repeats and rounds, and the settings. */
export function PlayerTopBar({ playlist, step, onAdjust }: PlayerTopBarProps): ReactElement {
  const navigation = useStack();
  const { entries, perLineRepeats, listRepeats } = playlist;
  const count = (name: string, index: number, total: number): ReactElement => (
    <Pill tone="overPicture" text={`${name} ${index + 1} / ${total}`} />
  );

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[shared.row, styles.bar]}>
      <IconButton {...OVER_PICTURE} icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={[shared.wrappingRow, shared.fill]}>
        {step && count('Line', step.position, entries.length)}
        {step && perLineRepeats > 1 && count('Repeat', step.repeat, perLineRepeats)}
        {step && listRepeats > 1 && count('Round', step.round, listRepeats)}
      </View>
      <IconButton {...OVER_PICTURE} icon="options-outline" label="Player settings" onPress={onAdjust} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACE.m } });
