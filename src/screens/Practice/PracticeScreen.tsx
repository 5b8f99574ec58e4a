import { useEffect, useMemo, type ReactElement } from 'react';

import { Page, TopBar } from '../../components/layout';
import { useMovie, useVideoUri } from '../../context/libraryQueries';
import { useSettings } from '../../context/settings';
import { useFilmIndex, useFilmLines } from '../../context/timing';
import type { ScreenProps } from '../navigation/routes';
import { Drill } from './components/Drill';

/** Loads a line for drilling, and remembers it for Continue Learning. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactElement {
  const { movieId, lineId } = route.params;
  const { changeSettings } = useSettings();
  const movie = useMovie(movieId);
  const lines = useFilmLines(movieId);
  const uri = useVideoUri(movie);
  const isIndexRead = useFilmIndex(movie);
  const line = useMemo(() => lines?.find(({ id }) => id === lineId), [lines, lineId]);

  useEffect(() => changeSettings({ lastLineId: lineId }), [lineId, changeSettings]);

  if (!movie || !lines || !line || uri === undefined || !isIndexRead)
    return <Page header={<TopBar>{null}</TopBar>} />;
  return <Drill movie={movie} lines={lines} line={line} uri={uri} />;
}
