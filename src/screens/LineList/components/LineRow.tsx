import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Pill, shared, Tappable, Words } from '../../../components/basics';
import { LineText, StarButton } from '../../../components/movie';
import { COLOURS, SPACE } from '../../../constants/theme';
import { formatFilmTime } from '../../../features/format';
import type { Line } from '../../../types/library';
import { useStack } from '../../navigation/routes';

interface LineRowProps {
  line: Line;
  korean: boolean;
  /** Adds the other language beneath, where a search may have matched. */
  bothLanguages: boolean;
  /** This is the last line practised. */
  latest: boolean;
}

function describePlace({ index, startMs, endMs }: Line): string {
  const times =
    startMs === null || endMs === null ? '' : ` · ${formatFilmTime(startMs)} – ${formatFilmTime(endMs)}`;
  return `${index + 1}${times}`;
}

/** One line: number, times, text, best score and star. Tapping it opens Practice. */
export const LineRow = memo(function LineRow({
  line,
  korean,
  bothLanguages,
  latest,
}: LineRowProps): ReactElement {
  const navigation = useStack();
  return (
    <View style={shared.listItem}>
      <View style={[shared.listRow, styles.row, latest && styles.latest]}>
        <Tappable
          onPress={() => navigation.navigate('Practice', { movieId: line.movieId, lineId: line.id })}
          style={[shared.row, shared.fill, styles.body]}
        >
          <View style={[shared.fill, styles.text]}>
            <Words type="caption" colour="supporting">
              {describePlace(line)}
            </Words>
            {korean && line.textKo ? (
              <Words type="strong">{line.textKo}</Words>
            ) : (
              <LineText text={line.textEn} type="strong" />
            )}
            {bothLanguages && !!line.textKo && (
              <Words type="supporting" colour="supporting">
                {korean ? line.textEn : line.textKo}
              </Words>
            )}
          </View>
          {line.bestScore !== null && (
            <Pill text={`${line.bestScore}%`} tone={line.bestScore >= 90 ? 'green' : 'blue'} />
          )}
        </Tappable>
        <StarButton line={line} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', paddingRight: SPACE.xs },
  latest: { borderColor: COLOURS.blueMark },
  body: { paddingLeft: SPACE.l, paddingVertical: SPACE.m },
  text: { gap: SPACE.xs },
});
