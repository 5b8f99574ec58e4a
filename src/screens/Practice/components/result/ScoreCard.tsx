import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../../../components/basics';
import { Button } from '../../../../components/controls';
import { SPACE } from '../../../../constants/theme';
import { useCurrentSound } from '../../../../context/sounds';
import { describeChange, wordColumns } from '../../../../features/attempts';
import type { AttemptDetail } from '../../../../types/library';
import type { Score } from '../../../../types/scoring';
import type { Replay } from '../../hooks/useReplay';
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
  const { match, flat, source } = score.stress;

  return (
    <View role="region" aria-label="Result" style={[shared.card, shared.stack, styles.card]}>
      <View style={shared.wrappingRow}>
        <Words type="score" colour="blueText">
          {score.overall}%
        </Words>
        <Words type="label" colour={score.overall > (earlierBest ?? 100) ? 'greenText' : 'supporting'}>
          {describeChange(score.overall, earlierBest)}
        </Words>
      </View>

      <WordRows
        columns={wordColumns(score)}
        detailOf={(column) => <WordDetail column={column} attempt={attempt} replay={replay} />}
      />
      <StressLegend source={source} match={match} />
      {flat && (
        <Words type="supporting" colour="supporting">
          Your voice was flat. Make the strong words louder and longer.
        </Words>
      )}

      <View style={shared.wrappingRow}>
        <Button
          label={comparing ? 'Stop' : 'Compare'}
          aria-label={comparing ? 'Stop comparing' : 'Compare: play the original, then your take'}
          icon={comparing ? 'stop' : 'swap-horizontal'}
          kind="tinted"
          small
          disabled={attempt.audioPath === null}
          onPress={() => replay.compare(attempt)}
          style={shared.grow}
        />
        <Button label="Retry" icon="refresh" kind="tinted" small onPress={onRetry} style={shared.grow} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.l, paddingTop: SPACE.m },
});
