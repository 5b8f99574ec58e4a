import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pill, shared, Tappable, Words } from '../../../../components/basics';
import { Button, IconButton } from '../../../../components/controls';
import { Group } from '../../../../components/layout';
import { SPACE } from '../../../../constants/theme';
import { countOf } from '../../../../features/format';
import type { Attempt } from '../../../../types/library';

interface AttemptsFoldProps {
  /** Newest first. */
  attempts: Attempt[];
  shownId: string | null;
  playingId: string | null;
  scoringIds: string[];
  open: boolean;
  onToggle: () => void;
  onShow: (attemptId: string) => void;
  onPlay: (attempt: Attempt) => void;
  onStop: () => void;
}

const TREND_LENGTH = 4;
const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** The attempts, folded into their latest scores. Unfolded, each reopens its result and plays back. */
export function AttemptsFold({
  attempts,
  shownId,
  playingId,
  scoringIds,
  open,
  onToggle,
  onShow,
  onPlay,
  onStop,
}: AttemptsFoldProps): ReactElement | null {
  const [rows, setRows] = useState(FIRST_ROWS);
  if (attempts.length === 0) return null;
  const count = countOf(attempts.length, 'attempt');
  const trend = attempts
    .flatMap(({ overall }) => overall ?? [])
    .slice(0, TREND_LENGTH)
    .reverse();

  return (
    <Group>
      <Tappable
        aria-label={trend.length > 0 ? `${count}, lately ${trend.join(', ')} percent` : count}
        aria-expanded={open}
        repeatable
        onPress={onToggle}
        style={[shared.row, styles.fold]}
      >
        <View style={[shared.wrappingRow, shared.fill, styles.names]}>
          <Words type="strong">{count}</Words>
          <Words type="supporting" colour="supporting">
            {trend.join(' · ')}
          </Words>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="supporting" size={18} />
      </Tappable>
      {attempts.slice(0, open ? rows : 0).map((attempt, index) => {
        const { id, overall, audioPath, createdAt } = attempt;
        const number = attempts.length - index;
        const playing = id === playingId;
        const unscored = scoringIds.includes(id) ? 'Scoring…' : 'No score';
        return (
          <View key={id} style={shared.row}>
            <Tappable
              aria-current={id === shownId}
              onPress={() => onShow(id)}
              style={[shared.row, shared.fill]}
            >
              <View style={[shared.wrappingRow, shared.fill, styles.names]}>
                <Words type="label" colour={id === shownId ? 'blueText' : 'text'}>
                  Take {number}
                </Words>
                <Words type="caption" colour="supporting">
                  {dayjs(createdAt).format('MMM D, HH:mm')}
                </Words>
              </View>
              <Pill
                text={overall === null ? unscored : `${overall}%`}
                tone={id === shownId ? 'blue' : 'plain'}
              />
            </Tappable>
            <IconButton
              icon={playing ? 'stop' : 'play'}
              label={`${playing ? 'Stop' : 'Play'} take ${number}`}
              colour="blueText"
              disabled={audioPath === null}
              repeatable
              onPress={playing ? onStop : () => onPlay(attempt)}
              style={styles.play}
            />
          </View>
        );
      })}
      {open && attempts.length > rows && (
        <Button label="Show more" kind="plain" small onPress={() => setRows(rows + MORE_ROWS)} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  fold: { paddingVertical: SPACE.m },
  names: { alignItems: 'baseline', rowGap: 0 },
  play: { marginLeft: -SPACE.s, marginRight: -SPACE.m },
});
