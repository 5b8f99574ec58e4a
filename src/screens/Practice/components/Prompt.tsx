import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, shared, Words } from '../../../components/basics';
import { useWindowShape } from '../../../components/layout';
import { SPACE } from '../../../constants/theme';
import { HANDS_FREE_TRIES } from '../../../features/practice';
import type { Practice } from '../hooks/usePractice';
import { MicrophoneBanner } from './MicrophoneBanner';

/** Whose turn it is, in a hands-free run or a loop with a gap. */
function TurnCue({ yours, handsFreeTry }: { yours: boolean; handsFreeTry: number | null }): ReactElement {
  const colour = yours ? 'blueText' : 'supporting';
  return (
    <View style={[shared.wrappingRow, shared.centred]}>
      <Icon name={yours ? 'chatbubble-ellipses' : 'infinite'} colour={colour} size={20} />
      <Words type="strong" colour={colour} maxFontSizeMultiplier={1.3}>
        {yours ? 'Your turn' : 'Hands-free'}
        {handsFreeTry !== null && ` · try ${handsFreeTry} of ${HANDS_FREE_TRIES}`}
      </Words>
    </View>
  );
}

/** What the learner must see however the columns are scrolled. */
export function Prompt({ practice }: { practice: Practice }): ReactElement | null {
  const { phase, handsFreeTry } = practice;
  const inGap = phase.name === 'listening' && phase.inGap;
  const givesWayToAdvice = useWindowShape().short && phase.name === 'result';

  let prompt: ReactElement;
  if (phase.name === 'denied') prompt = <MicrophoneBanner />;
  else if (inGap || (handsFreeTry !== null && !givesWayToAdvice))
    prompt = <TurnCue yours={inGap || phase.name === 'recording'} handsFreeTry={handsFreeTry} />;
  else return null;

  // It scrolls only when very large text would push the controls off the screen.
  return (
    <ScrollView style={styles.room} contentContainerStyle={[shared.column, styles.prompt]} bounces={false}>
      {prompt}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 0, flexShrink: 1 },
  prompt: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
