import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { SPACE } from '../../../../constants/theme';
import { useCurrentSound } from '../../../../context/sounds';
import { describeChange, stressAdvice, wordColumns } from '../../../../features/attempts';
import type { AttemptDetail } from '../../../../types/library';
import type { Score } from '../../../../types/scoring';
import type { Replay } from '../../hooks/useReplay';
import { RoundControl } from '../RoundControl';
import { StressLegend } from './StressDots';
import { WordDetail } from './WordDetail';
import { WordRows } from './WordRows';

interface ScoreCardProps {
  attempt: AttemptDetail;
  score: Score;
  earlierBest: number | null;
  replay: Replay;
  onRetry: () => void;
}

/** A scored take: the figures, each word over its stress dots, and the ways to hear it. */
export function ScoreCard({ attempt, score, earlierBest, replay, onRetry }: ScoreCardProps): ReactElement {
  const comparing = useCurrentSound() === 'comparison';
  const { match, source } = score.stress;
  const advice = stressAdvice(score);

  return (
    <View role="region" aria-label="Result" style={[shared.card, styles.card]}>
      <View style={[shared.wrappingRow, styles.heading]}>
        <View style={[shared.wrappingRow, styles.figures]}>
          <Words type="score" colour="blueText" maxFontSizeMultiplier={1.4}>
            {score.overall}%
          </Words>
          <View style={shared.shrink}>
            <Words type="caption" colour={score.overall > (earlierBest ?? 100) ? 'greenText' : 'text'}>
              {describeChange(score.overall, earlierBest)}
            </Words>
            {match !== null && (
              <Words type="caption" colour="supporting">
                Stress match {match}%
              </Words>
            )}
          </View>
        </View>
        <View style={styles.actions}>
          <RoundControl
            caption="Compare"
            aria-label={comparing ? 'Stop comparing' : 'Compare: play the original, then your take'}
            icon={comparing ? 'stop' : 'swap-horizontal'}
            on={comparing}
            disabled={attempt.audioPath === null}
            onPress={() => replay.compare(attempt)}
          />
          <RoundControl caption="Retry" icon="refresh" onPress={onRetry} />
        </View>
      </View>

      <WordRows
        columns={wordColumns(score)}
        detailOf={(column) => <WordDetail column={column} attempt={attempt} replay={replay} />}
      />
      <StressLegend source={source} />
      {!!advice && <Words type="supporting">{advice}</Words>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.s, padding: SPACE.m },
  heading: { columnGap: 0 },
  figures: { flexBasis: 130, flexGrow: 1, rowGap: 0 },
  actions: { flexDirection: 'row' },
});
