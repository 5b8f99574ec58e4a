import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { shared } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';
import { useStack } from '../../navigation/routes';

/** The three ways to add a movie. */
export function StartButtons({ compact }: { compact?: boolean }): ReactElement {
  const navigation = useStack();
  const toast = useToast();
  const sample = useMutation({
    mutationFn: useLibraryChanges().importSample,
    onSuccess: (movie) => navigation.navigate('LineList', { movieId: movie.id }),
    onError: toast.fail,
  });

  return (
    <View style={shared.stack}>
      <Button label="Import Movie" icon="add" onPress={() => navigation.navigate('Import')} />
      <View style={compact ? shared.wrappingRow : shared.stack}>
        <Button
          label="Enter Lines Manually"
          kind={compact ? 'tinted' : 'outline'}
          small={compact}
          style={shared.grow}
          onPress={() => navigation.navigate('ManualEntry')}
        />
        <Button
          label="Load Sample Movie"
          kind={compact ? 'tinted' : 'plain'}
          small={compact}
          style={shared.grow}
          busy={sample.isPending}
          onPress={() => sample.mutate()}
        />
      </View>
    </View>
  );
}
