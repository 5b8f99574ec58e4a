import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shared } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { useWindowShape } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';
import { useStack } from '../../navigation/routes';

/** The three ways to add a movie. The sample leads until there is one, since it needs no files. */
export function StartButtons({ hasMovies }: { hasMovies?: boolean }): ReactElement {
  const navigation = useStack();
  const toast = useToast();
  const { landscape, short } = useWindowShape();
  const inOneRow = landscape && short;
  const small = hasMovies || inOneRow;
  const { mutate, isPending } = useMutation({
    mutationFn: useLibraryChanges().importSample,
    onSuccess: (movie) => navigation.navigate('LineList', { movieId: movie.id }),
    onError: toast.fail,
  });

  const film = { label: 'Import Movie', onPress: () => navigation.navigate('Import') };
  const typed = { label: 'Enter Lines Manually', onPress: () => navigation.navigate('ManualEntry') };
  const sample = { label: 'Load Sample Movie', busy: isPending, onPress: () => mutate() };
  const [main, ...others] = hasMovies ? [film, typed, sample] : [sample, film, typed];

  return (
    <View style={inOneRow ? shared.wrappingRow : shared.stack}>
      <Button {...main} icon={hasMovies ? 'add' : 'play'} small={inOneRow} style={shared.grow} />
      <View style={[small ? shared.wrappingRow : shared.stack, shared.grow]}>
        {others.map((way) => (
          <Button
            key={way.label}
            {...way}
            kind={small ? 'tinted' : 'outline'}
            small={small}
            style={shared.grow}
          />
        ))}
      </View>
    </View>
  );
}
