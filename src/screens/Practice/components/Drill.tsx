import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { shared } from '../../../components/basics';
import { Page, useWindowShape } from '../../../components/layout';
import { VideoBanner } from '../../../components/movie';
import { SPACE } from '../../../constants/theme';
import { useAttempts } from '../../../context/libraryQueries';
import { findWrittenWords } from '../../../features/wording/writtenWords';
import type { Line, Movie } from '../../../types/library';
import { useActorReading } from '../hooks/useActorReading';
import { useOriginal } from '../hooks/useOriginal';
import { useRecorder } from '../hooks/useRecorder';
import { useReplay } from '../hooks/useReplay';
import { useRevealScroll } from '../hooks/useRevealScroll';
import { useScoring } from '../hooks/useScoring';
import { useSteps } from '../hooks/useSteps';
import { LineCard } from './LineCard';
import { ListenControls } from './ListenControls';
import { MicrophoneBanner } from './MicrophoneBanner';
import { ProgressBar } from './ProgressBar';
import { RecordDock } from './RecordDock';
import { ResultPanel } from './result/ResultPanel';
import { VerdictButtons } from '../review/VerdictButtons';

interface DrillProps {
  movie: Movie;
  lines: Line[];
  line: Line;
  uri: string | null;
}

/** Listen, record, see the result: one column upright, two on its side. */
export function Drill({ movie, lines, line, uri }: DrillProps): ReactElement {
  const { landscape } = useWindowShape();
  // By line, so that a take which is stored late cannot appear under the next one.
  const [shownIds, setShownIds] = useState<Record<string, string>>({});
  const show = (attemptId: string): void => setShownIds((before) => ({ ...before, [line.id]: attemptId }));
  const shownId: string | null = shownIds[line.id] ?? null;

  const steps = useSteps(lines, line);
  const attempts = useAttempts(line.id) ?? [];
  const original = useOriginal(movie, line, uri);
  const actor = useActorReading(movie, lines, line);
  const replay = useReplay(movie, line, original, actor);
  const scoring = useScoring(line, actor);
  const recorder = useRecorder(line, scoring, show);

  const working = shownId !== null && scoring.stateOf(shownId).working;
  const revealed = recorder.live || !shownId ? null : `${shownId} ${working}`;
  const first = useRevealScroll(landscape ? null : revealed);
  const second = useRevealScroll(revealed);
  const speakable = findWrittenWords(line.textEn).length > 0;

  const result = (
    <View onLayout={(landscape ? second : first).onTargetLayout} style={shared.grow}>
      <ResultPanel
        lineId={line.id}
        speakable={speakable}
        shownId={shownId}
        scoring={scoring}
        replay={replay}
        onShow={show}
        onRetry={recorder.toggle}
      />
    </View>
  );
  const prompts = (
    <>
      {recorder.denied && <MicrophoneBanner />}
      {!recorder.live && !working && <VerdictButtons line={line} attempts={attempts} />}
    </>
  );

  // The card keeps its place in the tree through a rotation, so the video never stops.
  return (
    <Page header={<ProgressBar movie={movie} line={line} steps={steps} adjustable={uri !== null} />}>
      <View style={styles.columns}>
        <View style={shared.fill}>
          <ScrollView {...first.scroller} contentContainerStyle={[shared.column, styles.content]}>
            <LineCard line={line} original={uri ? original : null}>
              <ListenControls
                movie={movie}
                original={original}
                speakable={speakable}
                onModelVoice={replay.modelVoice}
              />
            </LineCard>
            <VideoBanner movie={movie} />
            {!landscape && result}
          </ScrollView>
          <RecordDock recorder={recorder} steps={steps} speakable={speakable}>
            {!landscape && prompts}
          </RecordDock>
        </View>
        {landscape && (
          <ScrollView
            {...second.scroller}
            style={shared.fill}
            contentContainerStyle={[shared.column, styles.content, styles.second]}
          >
            {prompts}
            {result}
          </ScrollView>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  second: { paddingLeft: 0 },
});
