import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { LongList } from '../../../components/layout';
import { VideoBanner } from '../../../components/movie';
import { SPACE } from '../../../constants/theme';
import { useSettings } from '../../../context/settings';
import { countOf } from '../../../features/format';
import { createLineSearch } from '../../../features/search';
import type { Line, Movie } from '../../../types/library';
import { useKeptPlace } from '../hooks/useKeptPlace';
import { LineRow } from './LineRow';

interface LineRowsProps {
  movie: Movie;
  lines: Line[];
  query: string;
}

/** All of a movie's lines, or those that a search finds. */
export function LineRows({ movie, lines, query }: LineRowsProps): ReactElement {
  const { lastLineId, subtitleLang } = useSettings().settings;
  const { width } = useWindowDimensions();
  const search = useMemo(() => createLineSearch(lines), [lines]);
  const found = useMemo(() => (query ? search(query) : null), [search, query]);
  const { key, ...place } = useKeptPlace(
    lines,
    lastLineId,
    [subtitleLang, width, lines.length, !found].join(),
  );

  const renderRow = useCallback(
    ({ item }: { item: Line }) => (
      <LineRow
        line={item}
        korean={subtitleLang === 'ko'}
        bothLanguages={query !== ''}
        latest={item.id === lastLineId}
      />
    ),
    [subtitleLang, query, lastLineId],
  );

  const header = found ? (
    <Words type="supporting" colour="supporting" role="status" aria-live="polite">
      {found.length > 0
        ? `${countOf(found.length, 'line')} found`
        : 'No line has all of those words. Try fewer, or check the spelling.'}
    </Words>
  ) : (
    <VideoBanner movie={movie} />
  );
  return (
    <LongList
      key={found ? `search ${query}` : key}
      {...(!found && place)}
      data={found ?? lines}
      keyExtractor={(line) => line.id}
      renderItem={renderRow}
      ListHeaderComponent={<View style={[shared.column, styles.header]}>{header}</View>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.s } });
