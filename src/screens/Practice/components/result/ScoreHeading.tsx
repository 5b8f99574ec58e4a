import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { useWindowShape } from '../../../../components/layout';
import { SPACE } from '../../../../constants/theme';
import type { ShownResult } from '../line/types';
import { RoundControl } from '../RoundControl';
import { NewBest } from './NewBest';

/** A take's figures, and Compare. */
export function ScoreHeading({
  score,
  earlierBest,
  awaiting,
  comparing,
  onCompare,
}: ShownResult): ReactElement {
  const { landscape, short } = useWindowShape();
  // A phone on its side has width to spare, and needs the height for what to fix.
  const low = landscape && short;
  const heading = [styles.heading, low && styles.low];
  if (awaiting) {
    return (
      <View style={heading}>
        <Words type="header" colour="supporting" maxFontSizeMultiplier={1.4}>
          {awaiting}
        </Words>
      </View>
    );
  }

  const { overall, stress, delivery } = score;
  const pace = delivery?.pace ?? null;
  const figures = [
    ...(stress.match === null ? [] : [`Stress\u00a0${stress.match}%`]),
    ...(pace === null ? [] : [`Pace\u00a0${pace.toFixed(1)}×`]),
  ];
  return (
    <View style={heading}>
      <View style={shared.fill}>
        <View style={[shared.wrappingRow, styles.score]}>
          <Words type={short ? 'line' : 'score'} colour="blueText" maxFontSizeMultiplier={1.2}>
            {overall}%
          </Words>
          {earlierBest !== null && overall > earlierBest && <NewBest key={overall} />}
        </View>
        {figures.length > 0 && (
          <Words type={short ? 'caption' : 'supporting'} colour="supporting" maxFontSizeMultiplier={1.4}>
            {figures.join(' · ')}
          </Words>
        )}
      </View>
      <RoundControl
        caption="Compare"
        aria-label={comparing ? 'Stop comparing' : 'Compare: play the original, then your take'}
        icon={comparing ? 'stop' : 'swap-horizontal'}
        on={comparing}
        disabled={!onCompare}
        repeatable
        onPress={onCompare}
        style={low && styles.captionBeside}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as Compare even without it, so that the words stay put while the learner speaks.
  heading: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACE.xs, minHeight: 64 },
  low: { minHeight: 48 },
  score: { columnGap: 6, rowGap: 0 },
  captionBeside: { flexDirection: 'row-reverse', gap: SPACE.s },
});
