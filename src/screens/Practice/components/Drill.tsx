import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../../components/basics';
import { Page, useWindowShape } from '../../../components/layout';
import { VideoBanner } from '../../../components/movie';
import { useMoviePlayer } from '../../../context/moviePlayer';
import type { LineWord } from '../../../features/attempts';
import { isTaking } from '../../../features/practice';
import type { Line, Movie } from '../../../types/library';
import { usePractice, type Practice } from '../hooks/usePractice';
import { useWordGuides } from '../hooks/useWordGuides';
import { VerdictBar } from '../review/VerdictBar';
import { MisfitBanner, SyncStatus } from '../timing';
import { Column } from './Column';
import { Dock } from './Dock';
import { Feedback } from './Feedback';
import { HandsFreeWatch } from './HandsFreeWatch';
import { LineCard } from './line/LineCard';
import type { ShownResult } from './line/types';
import { OpenWord, type TappedWord } from './OpenWord';
import { Picture } from './Picture';
import { PracticeBar } from './PracticeBar';
import { Prompt } from './Prompt';
import { ResultAnnouncer } from './result/ResultAnnouncer';
import { LineNotes, ReturnToLine } from './ScopeControls';
import { TakeNotice } from './TakeNotice';

interface DrillProps {
  movie: Movie;
  lines: Line[];
  line: Line;
  uri: string | null;
}

function shownResult({ onShow, phase, session }: Practice): ShownResult | null {
  if (onShow.kind !== 'score') return null;
  const { age, attemptId, score, earlierBest, hasRecording } = onShow;
  const comparing = phase.name === 'replaying' && phase.replay.of === 'comparison';
  const toggleComparing = comparing ? session.stop : () => session.compare(attemptId, score);
  return {
    score,
    earlierBest,
    awaiting: age !== 'old' ? null : isTaking(phase) ? 'Listening…' : 'Scoring…',
    comparing,
    onCompare: hasRecording ? toggleComparing : null,
  };
}

/** Listen, record, see the result: one column upright, two on its side. */
export function Drill({ movie, lines, line, uri }: DrillProps): ReactElement {
  const { landscape } = useWindowShape();
  const { player, controls, running } = useMoviePlayer(uri, movie);
  const practice = usePractice(lines, line, uri ? movie : null, controls);
  const { session, target, results, onShow, awaitsActor } = practice;
  const guides = useWordGuides(target.text);
  const [tapped, setTapped] = useState<TappedWord | null>(null);
  const [attemptsOpen, setAttemptsOpen] = useState(false);

  // These two are kept stable, since redrawing every word and its melody would hold up the microphone.
  const attemptId = onShow.kind === 'score' && onShow.hasRecording ? onShow.attemptId : null;
  const openWord = useCallback(
    (word: LineWord) => {
      const now = session.view.current();
      // A finger that follows the words must not end the take that reads them.
      if (isTaking(now.phase) && !now.results.awaited?.early) return;
      session.stop();
      setTapped({ word, attemptId });
    },
    [session, attemptId],
  );
  const expectedStress = useMemo(
    () =>
      target.actor?.map(({ stress }) => stress) ??
      (awaitsActor ? null : guides?.map(({ typicalStress }) => typicalStress)),
    [target.actor, awaitsActor, guides],
  );

  const result = shownResult(practice);
  const words = { text: target.text, lit: session.litWord, onWord: openWord };
  const prompt = <Prompt practice={practice} />;
  const notices = (
    <>
      {/* A learner who practises on regardless needs the room for the line and its result. */}
      {!results.fresh && !results.awaited && <MisfitBanner movie={movie} />}
      <ReturnToLine practice={practice} />
      <TakeNotice practice={practice} />
    </>
  );
  const feedback = (
    <>
      <SyncStatus movieId={movie.id} lineFound={!!target.actor} />
      <Feedback
        practice={practice}
        attemptsOpen={attemptsOpen}
        onToggleAttempts={() => setAttemptsOpen(!attemptsOpen)}
        onWord={openWord}
      />
      <VideoBanner movie={movie} />
    </>
  );

  // The card keeps its place in the tree through a rotation, so the video never stops.
  return (
    <Page header={<PracticeBar practice={practice} movie={movie} line={line} adjustable={uri !== null} />}>
      <View style={styles.columns}>
        <View style={shared.fill}>
          <Column practice={practice}>
            {!landscape && notices}
            <LineCard
              {...words}
              picture={uri && <Picture player={player} passes={result && !landscape ? 0 : practice.passes} />}
              translation={practice.translation}
              expectedStress={expectedStress}
              hidden={practice.textHidden}
              result={landscape ? null : result}
            >
              <LineNotes practice={practice} hasFilm={uri !== null} />
            </LineCard>
            {!landscape && feedback}
          </Column>
          {!landscape && prompt}
          <VerdictBar practice={practice} />
          <Dock practice={practice} filmRunning={running} />
        </View>
        {landscape && (
          <View style={shared.fill}>
            <Column practice={practice}>
              {notices}
              {result && <LineCard {...words} result={result} />}
              {feedback}
            </Column>
            {prompt}
          </View>
        )}
      </View>
      <ResultAnnouncer attempt={results.fresh && !results.awaited ? results.shown : null} />
      {practice.handsFreeTry !== null && <HandsFreeWatch onLeave={session.stop} />}
      {tapped && <OpenWord {...tapped} practice={practice} guides={guides} onClose={() => setTapped(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
