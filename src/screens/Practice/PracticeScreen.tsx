import { useEffect, useMemo, type ReactElement } from 'react';

import { Page, TopBar } from '../../components/layout';
import { useLines, useMovie, useVideoUri } from '../../context/libraryQueries';
import { useServices } from '../../context/services';
import { useSettings } from '../../context/settings';
import { useSilenceOnLeaving, useSounds } from '../../context/sounds';
import type { ScreenProps } from '../navigation/routes';
import { Drill } from './components/Drill';

/** Starting the engine is heavy, so the screen and the first sound go ahead of it. */
const ENGINE_DELAY_MS = 400;

/** Loads a line for drilling, and holds the engine ready for as long as the screen is open. */
export function PracticeScreen({ route }: ScreenProps<'Practice'>): ReactElement {
  const { movieId, lineId } = route.params;
  const { recogniser } = useServices();
  const { changeSettings } = useSettings();
  const sounds = useSounds();
  const movie = useMovie(movieId);
  const lines = useLines(movieId);
  const uri = useVideoUri(movie);
  const line = useMemo(() => lines?.find(({ id }) => id === lineId), [lines, lineId]);

  useSilenceOnLeaving();
  useEffect(() => {
    let release: (() => void) | undefined;
    const timer = setTimeout(() => (release = recogniser.retain()), ENGINE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      release?.();
    };
  }, [recogniser]);
  useEffect(() => {
    changeSettings({ lastLineId: lineId });
    return sounds.stop;
  }, [lineId, changeSettings, sounds]);

  if (!movie || !lines || !line || uri === undefined) return <Page header={<TopBar>{null}</TopBar>} />;
  return <Drill movie={movie} lines={lines} line={line} uri={uri} />;
}
