import { useSyncExternalStore, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { shared, Words } from '../../../components/basics';
import { COLOURS } from '../../../constants/theme';
import { useCorrectionNotice } from '../../../context/listening';
import { useServices } from '../../../context/services';

interface SyncStatusProps {
  movieId: string;
  /** The actor has been heard saying the line, so a search is only making sure. */
  lineFound: boolean;
}

/** Shows that the film is being searched for the line, and announces a correction. */
export function SyncStatus({ movieId, lineFound }: SyncStatusProps): ReactElement | null {
  const { sync } = useServices();
  const isSearching = useSyncExternalStore(sync.subscribe, sync.isSearching);
  useCorrectionNotice(movieId);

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
