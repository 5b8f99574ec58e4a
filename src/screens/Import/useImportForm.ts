import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useLibraryChanges } from '../../context/libraryChanges';
import { useToast } from '../../context/toast';
import { titleProblem } from '../../features/entry';
import { describeFailure } from '../../features/format';
import type { OutsideFile } from '../../services/files/types';
import { checkSubtitleName, checkVideoName, titleFromFileName } from '../../services/importing';
import { useStack } from '../navigation/routes';

type Picker = () => Promise<OutsideFile | null>;

interface ImportForm {
  video: OutsideFile | null;
  subtitles: OutsideFile | null;
  title: string;
  titleError: string | null;
  problem: string | null;
  /** A phone's picker copies the whole film before it answers. */
  busyWith: 'picking' | 'importing' | null;
  chooseVideo(pick: Picker): void;
  chooseSubtitles(pick: Picker): void;
  setTitle(title: string): void;
  submit(): void;
}

/** The Import screen's choices. A refused file leaves the others as they were. */
export function useImportForm(): ImportForm {
  const navigation = useStack();
  const toast = useToast();
  const [video, setVideo] = useState<OutsideFile | null>(null);
  const [subtitles, setSubtitles] = useState<OutsideFile | null>(null);
  const [typedTitle, setTitle] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const title = typedTitle ?? (video ? titleFromFileName(video.name) : '');
  const report = (failure: unknown): void => setProblem(describeFailure(failure));

  const { mutate, isPending } = useMutation({
    mutationFn: useLibraryChanges().importMovie,
    onError: report,
    onSuccess: ({ movie, notices }) => {
      if (notices.length > 0) toast.say(notices.join(' '));
      navigation.replace('LineList', { movieId: movie.id });
    },
  });

  const picking = useMutation({ mutationFn: (pick: Picker) => pick() });

  usePreventRemove(isPending, ({ data: { action } }) =>
    action.type === 'REPLACE'
      ? navigation.dispatch(action)
      : toast.say('Please wait until the import is done.'),
  );

  const chooser =
    (check: (name: string) => string | null, keep: (file: OutsideFile) => void) => (pick: Picker) =>
      void picking.mutateAsync(pick).then((file) => {
        if (!file) return;
        const refusal = check(file.name);
        setProblem(refusal);
        if (!refusal) keep(file);
      }, report);

  return {
    video,
    subtitles,
    title,
    titleError: typedTitle === null ? null : titleProblem(title),
    problem,
    busyWith: isPending ? 'importing' : picking.isPending ? 'picking' : null,
    chooseVideo: chooser(checkVideoName, setVideo),
    chooseSubtitles: chooser(checkSubtitleName, setSubtitles),
    setTitle,
    submit() {
      if (!video || !subtitles) return setProblem(video ? 'Choose a subtitle file.' : 'Choose a video.');
      setProblem(null);
      if (titleProblem(title)) setTitle(title);
      else mutate({ title: title.trim(), video, subtitles });
    },
  };
}
