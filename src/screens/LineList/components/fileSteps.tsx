import { useState, type ReactElement } from 'react';

import { RevisionLosses, useTimingQuestion } from '../../../components/movie';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useServices } from '../../../context/services';
import { useToast } from '../../../context/toast';
import { countOf } from '../../../features/format';
import type { OutsideFile } from '../../../services/files/types';
import type { Losses } from '../../../services/library';
import { pickSubtitleFile, pickVideoFile, pickVideoFromLibrary } from '../../../services/pickers';
import type { Movie } from '../../../types/library';
import { FileChoice } from './FileChoice';

interface StepProps {
  movie: Movie;
  onDone: () => void;
}

/** The menu's step that gives a movie another film. */
export function ReplaceVideo({ movie, onDone }: StepProps): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();
  const { askToKeep, question } = useTimingQuestion();

  async function replace(video: OutsideFile): Promise<void> {
    const { notices } = await changes.replaceVideo(movie, video, askToKeep);
    onDone();
    toast.say(['Video replaced.', ...notices].join(' '));
  }

  return (
    <FileChoice
      explanation="Choose an MP4, MOV or MKV file. Your lines, stars and scores are kept."
      pickers={{ 'Choose video': pickVideoFile, 'Choose from photo library': pickVideoFromLibrary }}
      onPicked={replace}
      question={question}
    />
  );
}

/** The menu's step that gives a movie other subtitles, asking first when progress would be lost. */
export function ReplaceSubtitles({ movie, onDone }: StepProps): ReactElement {
  const { importer, library } = useServices();
  const changes = useLibraryChanges();
  const toast = useToast();
  const [unconfirmed, setUnconfirmed] = useState<{ lost: Losses; save: () => Promise<void> } | null>(null);

  async function replaceOrAsk(picked: OutsideFile): Promise<void> {
    const file = await importer.readSubtitles(picked);
    const revision = await library.draftRevision(movie.id, file.lines);
    async function save(): Promise<void> {
      await changes.saveRevision(revision, file);
      onDone();
      toast.say(['Subtitles replaced.', ...file.notices].join(' '));
    }
    if (revision.lost) setUnconfirmed({ lost: revision.lost, save });
    else await save();
  }

  if (unconfirmed)
    return (
      <RevisionLosses {...unconfirmed.lost} action="Replace" onCancel={onDone} onConfirm={unconfirmed.save} />
    );
  return (
    <FileChoice
      explanation="Choose an SRT, VTT or SMI file. Lines that say the same in it keep their stars and scores."
      pickers={{ 'Choose subtitles': pickSubtitleFile }}
      onPicked={replaceOrAsk}
    />
  );
}

/** The menu's step that takes translations from a second subtitle file. */
export function AddKorean({ movie, onDone }: StepProps): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();

  async function add(file: OutsideFile): Promise<void> {
    const translated = await changes.addKorean(movie.id, file);
    onDone();
    toast.say(`Korean added to ${countOf(translated, 'line')}.`);
  }

  const effect = movie.hasKorean
    ? 'It takes the place of the Korean that is there.'
    : 'The English stays as it is.';
  return (
    <FileChoice
      explanation={`Choose a Korean SRT, VTT or SMI file for this film. ${effect}`}
      pickers={{ 'Choose subtitles': pickSubtitleFile }}
      onPicked={add}
    />
  );
}
