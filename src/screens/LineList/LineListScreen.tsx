import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../components/basics';
import { IconButton, SearchField, Segments } from '../../components/controls';
import { Page, TopBar, useWindowShape } from '../../components/layout';
import { SPACE } from '../../constants/theme';
import { useMovie } from '../../context/libraryQueries';
import { useSettings } from '../../context/settings';
import { useFilmIndex, useFilmLines } from '../../context/timing';
import { useToastsAtBottom } from '../../context/toast';
import type { ScreenProps } from '../navigation/routes';
import { LineRows } from './components/LineRows';
import { MovieMenu, type MenuStep } from './components/MovieMenu';

const LANGUAGES = { en: 'EN', ko: 'KO' };

/** A movie's lines, opened at the last one practised. */
export function LineListScreen({ route: { params } }: ScreenProps<'LineList'>): ReactElement {
  const movie = useMovie(params.movieId);
  const lines = useFilmLines(params.movieId);
  // Reading the film's index holds the JavaScript thread, so the rows go first.
  useFilmIndex(lines && movie);
  useToastsAtBottom();
  const { settings, changeSettings } = useSettings();
  const { landscape, short } = useWindowShape();
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query.trim());
  const [menuStep, setMenuStep] = useState<MenuStep | null>(params.replace ?? null);

  // Being sent here again, unlike coming back, starts the screen afresh.
  const [shownParams, setShownParams] = useState(params);
  if (params !== shownParams) {
    setShownParams(params);
    setQuery('');
    setMenuStep(params.replace ?? null);
  }

  const toolsInBar = landscape && short;
  const tools = (
    <View style={[styles.tools, toolsInBar ? styles.inBar : [shared.column, styles.belowBar]]}>
      <SearchField label="Search lines" value={query} onChange={setQuery} />
      {movie?.hasKorean && (
        <View style={styles.languages}>
          <Segments
            label="Subtitle language"
            options={LANGUAGES}
            value={settings.subtitleLang}
            onChange={(subtitleLang) => changeSettings({ subtitleLang })}
          />
        </View>
      )}
    </View>
  );
  const actions = (
    <>
      {toolsInBar && tools}
      <IconButton icon="ellipsis-horizontal" label="Movie menu" onPress={() => setMenuStep('menu')} />
    </>
  );

  return (
    <Page header={<TopBar actions={actions}>{movie?.title}</TopBar>}>
      {!toolsInBar && tools}
      {movie && lines && <LineRows movie={movie} lines={lines} query={searched} />}
      {movie && menuStep && <MovieMenu movie={movie} step={menuStep} onStep={setMenuStep} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  tools: { alignItems: 'center', flexDirection: 'row', gap: SPACE.s },
  inBar: { marginRight: SPACE.xs, width: 360 },
  belowBar: { paddingVertical: SPACE.s },
  languages: { width: 112 },
});
