import { useSyncExternalStore, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { Banner } from '../../../components/feedback';
import { COLOURS } from '../../../constants/theme';
import { useCorrectionNotice } from '../../../context/listening';
import { useServices } from '../../../context/services';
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

interface SyncStatusProps {
  movie: Movie;
  /** The actor has been heard saying the line, so a search is only making sure. */
  lineFound: boolean;
}

/** What listening to the film is doing, or has found wrong. Draws nothing when all is well. */
export function SyncStatus({ movie, lineFound }: SyncStatusProps): ReactElement | null {
  const { sync } = useServices();
  const navigation = useStack();
  const isSearching = useSyncExternalStore(sync.subscribe, sync.isSearching);
  const timing = useTiming(movie.id);
  useCorrectionNotice(movie.id);

  if (timing?.misfit && isAutomatic(movie, timing)) {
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
  if (!isSearching || lineFound) return null;
  return (
    <View aria-live="polite" style={[shared.row, shared.centred]}>
      <ActivityIndicator color={COLOURS.blueMark} aria-hidden />
      <Words type="supporting" colour="supporting" style={shared.shrink}>
        Finding this line in the film…
      </Words>
    </View>
  );
}
