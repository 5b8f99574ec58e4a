import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../components/basics';
import { IconButton, Segments } from '../../components/controls';
import { LongList, Page, TopBar } from '../../components/layout';
import { VideoBanner } from '../../components/movie';
import { SPACE } from '../../constants/theme';
import { useLines, useMovie } from '../../context/libraryQueries';
import { useSettings } from '../../context/settings';
import type { Line, Movie } from '../../types/library';
import type { ScreenProps } from '../navigation/routes';
import { LineRow } from './components/LineRow';
import { MovieMenu } from './components/MovieMenu';

const LANGUAGES = { en: 'EN', ko: 'KO' };

/** A movie's lines, opened at the last one practised. */
export function LineListScreen({ route }: ScreenProps<'LineList'>): ReactElement {
  const movie = useMovie(route.params.movieId);
  const lines = useLines(route.params.movieId);
  const [menuOpen, setMenuOpen] = useState(false);

  const menuButton = (
    <IconButton icon="ellipsis-horizontal" label="Movie menu" onPress={() => setMenuOpen(true)} />
  );
  return (
    <Page header={<TopBar actions={menuButton}>{movie?.title}</TopBar>}>
      {movie && lines && <Lines movie={movie} lines={lines} />}
      {movie && menuOpen && <MovieMenu movie={movie} onClose={() => setMenuOpen(false)} />}
    </Page>
  );
}

function Lines({ movie, lines }: { movie: Movie; lines: Line[] }): ReactElement {
  const { settings, changeSettings } = useSettings();
  const { lastLineId, subtitleLang } = settings;
  const latestIndex = useMemo(() => lines.findIndex(({ id }) => id === lastLineId), [lines, lastLineId]);
  const [firstIndex] = useState(latestIndex);
  const list = useRef<FlashListRef<Line>>(null);
  const focused = useIsFocused();

  // Practice may have moved on many lines while this screen was beneath it.
  useEffect(() => {
    if (!focused || latestIndex < 0 || latestIndex === firstIndex) return;
    const frame = requestAnimationFrame(() => {
      const visible = list.current?.computeVisibleIndices();
      if (visible && latestIndex >= visible.startIndex && latestIndex <= visible.endIndex) return;
      void list.current?.scrollToIndex({ index: latestIndex, viewPosition: 0.5 });
    });
    return () => cancelAnimationFrame(frame);
  }, [focused, latestIndex, firstIndex]);

  const renderRow = useCallback(
    ({ item }: { item: Line }) => (
      <LineRow line={item} korean={subtitleLang === 'ko'} latest={item.id === lastLineId} />
    ),
    [subtitleLang, lastLineId],
  );

  return (
    <>
      <View style={[shared.column, styles.top]}>
        <VideoBanner movie={movie} />
        {movie.hasKorean && (
          <Segments
            label="Subtitle language"
            options={LANGUAGES}
            value={subtitleLang}
            onChange={(language) => changeSettings({ subtitleLang: language })}
          />
        )}
      </View>
      <LongList
        ref={list}
        data={lines}
        keyExtractor={(line) => line.id}
        renderItem={renderRow}
        initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ top: { gap: SPACE.s, paddingVertical: SPACE.s } });
