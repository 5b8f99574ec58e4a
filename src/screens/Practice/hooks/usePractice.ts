import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useLayoutEffect, useMemo, useState, useSyncExternalStore } from 'react';

import { useOpenLine } from '../../../context/listening';
import { useSettings } from '../../../context/settings';
import {
  createPracticeSession,
  resultOnShow,
  sentenceFrom,
  type OnShow,
  type PracticeSession,
  type PracticeView,
  type Surroundings,
} from '../../../features/practice';
import type { FilmControls } from '../../../services/playback';
import type { Line, Movie } from '../../../types/library';
import { useReviewRun } from '../review/useReviewRun';
import { useDevices } from './useDevices';
import { useSteps, type Steps } from './useSteps';

/** The session as it stands, for the screen's parts to draw. */
export interface Practice extends PracticeView {
  session: PracticeSession;
  onShow: OnShow;
  textHidden: boolean;
  /** The film has yet to show how the actor says the line. */
  awaitsActor: boolean;
  /** Null when there is none, or the learner has turned it off. */
  translation: string | null;
  /** The sentence runs on into a line that is not joined yet. */
  joinable: boolean;
  steps: Steps;
}

/** Runs a practice session while the screen is in view, and keeps it told of the line and the settings. */
export function usePractice(lines: Line[], line: Line, film: Movie | null, controls: FilmControls): Practice {
  const { loop, speed, handsFree, hideText, subtitleLang } = useSettings().settings;
  const review = useReviewRun();
  const actor = useOpenLine(line).words;
  const surroundings: Surroundings = {
    lines: useMemo(() => sentenceFrom(lines, line.index), [lines, line.index]),
    actor: actor ?? null,
    film,
    loop,
    speed,
    moveOn: null,
    opensHandsFree: handsFree && !!review?.justJudgedId,
    devices: useDevices(controls),
  };

  const [session] = useState(() => createPracticeSession(surroundings));
  const view = useSyncExternalStore(session.view.subscribe, session.view.current);

  // Next passes over joined lines. A review keeps its own order, and waits for a verdict before moving on.
  const lastJoined = review ? line : (surroundings.lines[view.scope.lineCount - 1] ?? line);
  const steps = { ...useSteps(lines, line), next: useSteps(lines, lastJoined).next };
  useLayoutEffect(() => session.update({ ...surroundings, moveOn: review ? null : steps.next }));

  const startMs = view.target.range?.startMs ?? null;
  useEffect(() => controls.restAt(startMs), [controls, startMs]);
  useEffect(() => controls.setSpeed(speed), [controls, speed]);
  useEffect(() => controls.onOutsidePlay(() => session.listen('actor')), [controls, session]);
  useFocusEffect(
    useCallback(() => {
      session.begin();
      return session.stop;
    }, [session]),
  );

  // A word that the learner has picked out has been seen already.
  const hiding = hideText && !view.scope.words;
  const onShow = resultOnShow(view.results, hiding);
  return {
    ...view,
    session,
    onShow,
    awaitsActor: film !== null && actor === undefined,
    textHidden: hiding && onShow.kind !== 'score',
    translation: subtitleLang === 'ko' ? view.target.translation : null,
    joinable: view.scope.lineCount < surroundings.lines.length,
    steps,
  };
}
