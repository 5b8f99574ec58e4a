import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useLibraryChanges } from '../../context/libraryChanges';
import { useVideoUri } from '../../context/libraryQueries';
import { useToast } from '../../context/toast';
import { pickVideoFile } from '../../services/pickers';
import type { Movie } from '../../types/library';
import { Button } from '../controls';
import { Banner } from '../feedback';
import { Sheet } from '../layout';
import { useTimingQuestion } from './useTimingQuestion';

/** The banner of an MKV file, which gives subtitle practice only. */
export const MKV_NOTICE = 'Playback unavailable; convert to MP4';

/** Says why a movie's video cannot play and offers to replace it. Draws nothing when all is well. */
export function VideoBanner({ movie }: { movie: Movie }): ReactElement | null {
  const changes = useLibraryChanges();
  const toast = useToast();
  const uri = useVideoUri(movie);
  const { askToKeep, question, keep } = useTimingQuestion();
  const reimport = useMutation({
    mutationFn: async () => {
      const video = await pickVideoFile();
      if (!video) return;
      const { notices } = await changes.replaceVideo(movie, video, askToKeep);
      if (notices.length > 0) toast.say(notices.join(' '));
    },
    onError: toast.fail,
  });

  if (movie.videoFormat === null || uri !== null) return null;
  return (
    <Banner
      tone="caution"
      title={movie.videoFormat === 'mkv' ? MKV_NOTICE : 'The video file is missing'}
      detail="Re-importing keeps your stars and scores."
    >
      <Button
        label="Re-import video"
        kind="outline"
        small
        busy={reimport.isPending}
        onPress={() => reimport.mutate()}
      />
      {question && (
        <Sheet title="Re-import video" onClose={keep}>
          {question}
        </Sheet>
      )}
    </Banner>
  );
}
