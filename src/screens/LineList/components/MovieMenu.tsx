import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '../../../components/basics';
import { MenuRow } from '../../../components/controls';
import { Confirmation, Sheet } from '../../../components/layout';
import { SoundTrackChoice } from '../../../components/movie';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useVideoUri } from '../../../context/libraryQueries';
import type { Movie } from '../../../types/library';
import { useStack } from '../../navigation/routes';
import { useIsTakingFile } from './FileChoice';
import { AddKorean, ReplaceSubtitles, ReplaceVideo } from './fileSteps';
import { RenameForm } from './RenameForm';

const TITLES = {
  rename: 'Rename',
  track: 'Sound track',
  korean: 'Add Korean subtitles',
  subtitles: 'Replace subtitles',
  video: 'Replace video',
  delete: 'Delete this movie?',
};

/** What the menu's sheet is showing. */
export type MenuStep = 'menu' | keyof typeof TITLES;

interface MovieMenuProps {
  movie: Movie;
  step: MenuStep;
  /** Null closes the menu. */
  onStep: (step: MenuStep | null) => void;
}

/** Everything that can be done to a movie. One sheet serves every step, since iOS cannot swap two at once. */
export function MovieMenu({ movie, step, onStep }: MovieMenuProps): ReactElement {
  const navigation = useStack();
  const changes = useLibraryChanges();
  const playable = !!useVideoUri(movie);
  const takingFile = useIsTakingFile();
  const close = (): void => onStep(null);

  function open(screen: 'Player' | 'ManualEntry'): void {
    close();
    navigation.navigate(screen, { movieId: movie.id });
  }

  async function deleteMovie(): Promise<void> {
    await changes.deleteMovie(movie.id);
    close();
    navigation.goBack();
  }

  const rowFor = (next: keyof typeof TITLES, icon: IconName): ReactElement => (
    <MenuRow icon={icon} label={TITLES[next]} onPress={() => onStep(next)} />
  );
  return (
    <Sheet title={step === 'menu' ? movie.title : TITLES[step]} busy={takingFile} onClose={close}>
      {step === 'menu' && (
        <View>
          {playable && (
            <MenuRow
              icon="phone-landscape-outline"
              label="Open Landscape Player"
              onPress={() => open('Player')}
            />
          )}
          {rowFor('rename', 'text-outline')}
          {movie.subtitleFormat === 'manual' ? (
            <MenuRow icon="create-outline" label="Edit lines" onPress={() => open('ManualEntry')} />
          ) : (
            <>
              {movie.audioTrack !== null && rowFor('track', 'volume-medium-outline')}
              {rowFor('korean', 'language-outline')}
              {rowFor('subtitles', 'document-text-outline')}
              {rowFor('video', 'film-outline')}
            </>
          )}
          <MenuRow icon="trash-outline" label="Delete movie" danger onPress={() => onStep('delete')} />
        </View>
      )}
      {step === 'rename' && <RenameForm movie={movie} onDone={close} />}
      {step === 'track' && <SoundTrackChoice movie={movie} onDone={close} />}
      {step === 'korean' && <AddKorean movie={movie} onDone={close} />}
      {step === 'subtitles' && <ReplaceSubtitles movie={movie} onDone={close} />}
      {step === 'video' && <ReplaceVideo movie={movie} onDone={close} />}
      {step === 'delete' && (
        <Confirmation
          consequence={`The app's copy of “${movie.title}” will be removed, with its stars, scores and recordings.`}
          action="Delete"
          onCancel={close}
          onConfirm={deleteMovie}
        />
      )}
    </Sheet>
  );
}
