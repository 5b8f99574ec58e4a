import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { MenuRow } from '../../../components/controls';
import { Confirmation, Sheet } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useVideoUri } from '../../../context/libraryQueries';
import type { Movie } from '../../../types/library';
import { useStack } from '../../navigation/routes';
import { RenameForm } from './RenameForm';

interface MovieMenuProps {
  movie: Movie;
  onClose: () => void;
}

/** Rename, delete or play a movie. One sheet serves every step, since iOS cannot swap two at once. */
export function MovieMenu({ movie, onClose }: MovieMenuProps): ReactElement {
  const navigation = useStack();
  const changes = useLibraryChanges();
  const playable = !!useVideoUri(movie);
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');

  function openPlayer(): void {
    onClose();
    navigation.navigate('Player', { movieId: movie.id });
  }

  async function deleteMovie(): Promise<void> {
    await changes.deleteMovie(movie.id);
    onClose();
    navigation.goBack();
  }

  return (
    <Sheet
      title={{ menu: movie.title, rename: 'Rename', delete: 'Delete this movie?' }[step]}
      onClose={onClose}
    >
      {step === 'menu' && (
        <View>
          {playable && (
            <MenuRow icon="phone-landscape-outline" label="Open Landscape Player" onPress={openPlayer} />
          )}
          <MenuRow icon="create-outline" label="Rename" onPress={() => setStep('rename')} />
          <MenuRow icon="trash-outline" label="Delete movie" danger onPress={() => setStep('delete')} />
        </View>
      )}
      {step === 'rename' && <RenameForm movie={movie} onDone={onClose} />}
      {step === 'delete' && (
        <Confirmation
          consequence={`The app's copy of “${movie.title}” will be removed, with its stars, scores and recordings.`}
          action="Delete"
          onCancel={onClose}
          onConfirm={deleteMovie}
        />
      )}
    </Sheet>
  );
}
