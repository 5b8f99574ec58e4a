import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { shared } from '../../../components/basics';
import { Button } from '../../../components/controls';
import { useWindowShape } from '../../../components/layout';
import { useLibraryChanges } from '../../../context/libraryChanges';
import { useToast } from '../../../context/toast';
import { useStack } from '../../navigation/routes';

/** The three ways to add a movie. */
export function StartButtons({ compact }: { compact?: boolean }): ReactElement {
  const navigation = useStack();
  const toast = useToast();
  const { landscape, short } = useWindowShape();
  const inOneRow = landscape && short;
  const small = compact || inOneRow;
  const sample = useMutation({
    mutationFn: useLibraryChanges().importSample,
    onSuccess: (movie) => navigation.navigate('LineList', { movieId: movie.id }),
    onError: toast.fail,
  });

  return (
    <View style={inOneRow ? shared.wrappingRow : shared.stack}>
      <Button
        label="Import Movie"
        icon="add"
        small={inOneRow}
        style={shared.grow}
        onPress={() => navigation.navigate('Import')}
      />
      <View style={[small ? shared.wrappingRow : shared.stack, shared.grow]}>
        <Button
          label="Enter Lines Manually"
          kind={small ? 'tinted' : 'outline'}
          small={small}
          style={shared.grow}
          onPress={() => navigation.navigate('ManualEntry')}
        />
        <Button
          label="Load Sample Movie"
          kind={small ? 'tinted' : 'plain'}
          small={small}
          style={shared.grow}
          busy={sample.isPending}
          onPress={() => sample.mutate()}
        />
      </View>
    </View>
  );
}
