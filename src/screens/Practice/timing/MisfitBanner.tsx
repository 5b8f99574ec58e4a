import type { ReactElement } from 'react';

import { Button } from '../../../components/controls';
import { Banner } from '../../../components/feedback';
import { useTiming } from '../../../context/timing';
import { isAutomatic } from '../../../features/timing';
import type { Movie } from '../../../types/library';
import type { Misfit } from '../../../types/timing';
import { useStack } from '../../navigation/routes';

const MISFITS: Record<Misfit, { title: string; detail: string; replace: ('subtitles' | 'video')[] }> = {
  'other-film': {
    title: 'These subtitles seem to be another film’s',
    detail: 'The film does not say these lines. It may also be dubbed.',
    replace: ['subtitles', 'video'],
  },
  silent: {
    title: 'This film seems to have no sound',
    detail: 'Every part of it that was checked is silent.',
    replace: ['video'],
  },
  'unplayable-track': {
    title: 'This device cannot play the English sound track',
    detail: 'Convert the film so that English is its only track.',
    replace: ['video'],
  },
};

/** Why no line can be found in the film, with the offer to replace the file at fault. */
export function MisfitBanner({ movie }: { movie: Movie }): ReactElement | null {
  const navigation = useStack();
  const timing = useTiming(movie.id);
  if (!timing?.misfit || !isAutomatic(movie, timing)) return null;

  const { title, detail, replace } = MISFITS[timing.misfit];
  return (
    <Banner tone="caution" title={title} detail={detail}>
      {replace.map((file) => (
        <Button
          key={file}
          label={`Replace ${file}`}
          kind="outline"
          small
          onPress={() => navigation.popTo('LineList', { movieId: movie.id, replace: file })}
        />
      ))}
    </Banner>
  );
}
