import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Pill, shared, Tappable, Words } from '../../../../components/basics';
import { Button, IconButton } from '../../../../components/controls';
import { Group } from '../../../../components/layout';
import { useCurrentSound, useSounds } from '../../../../context/sounds';
import type { Attempt } from '../../../../types/library';

interface AttemptListProps {
  attempts: Attempt[];
  shownId: string | null;
  onShow: (attemptId: string) => void;
  onPlay: (attempt: Attempt) => void;
}

const FIRST_ROWS = 5;
const MORE_ROWS = 20;

/** A line's attempts, newest first. Each reopens its result and plays back. */
export function AttemptList({ attempts, shownId, onShow, onPlay }: AttemptListProps): ReactElement | null {
  const sounds = useSounds();
  const [rows, setRows] = useState(FIRST_ROWS);
  const [playedId, setPlayedId] = useState<string | null>(null);
  const playingId = useCurrentSound() === 'take' ? playedId : null;

  function play(attempt: Attempt): void {
    setPlayedId(attempt.id);
    onPlay(attempt);
  }

  if (attempts.length === 0) return null;
  return (
    <Group title="Attempts">
      {attempts.slice(0, rows).map((attempt, index) => {
        const name = `Take ${attempts.length - index}`;
        const playing = attempt.id === playingId;
        return (
          <View key={attempt.id} style={shared.row}>
            <Tappable onPress={() => onShow(attempt.id)} style={[shared.row, shared.fill]}>
              <View style={[shared.wrappingRow, shared.fill]}>
                <Words type="label" colour={attempt.id === shownId ? 'blueText' : 'text'}>
                  {name}
                </Words>
                <Words type="caption" colour="supporting">
                  {dayjs(attempt.createdAt).format('MMM D, HH:mm')}
                </Words>
              </View>
              {attempt.overall === null ? (
                <Pill text="No score" />
              ) : (
                <Pill text={`${attempt.overall}%`} tone="blue" />
              )}
            </Tappable>
            <IconButton
              icon={playing ? 'stop' : 'play'}
              label={`${playing ? 'Stop' : 'Play'} ${name.toLowerCase()}`}
              colour="blueText"
              disabled={attempt.audioPath === null}
              onPress={playing ? sounds.stop : () => play(attempt)}
            />
          </View>
        );
      })}
      {attempts.length > rows && (
        <Button label="Show more" kind="plain" small onPress={() => setRows(rows + MORE_ROWS)} />
      )}
    </Group>
  );
}
