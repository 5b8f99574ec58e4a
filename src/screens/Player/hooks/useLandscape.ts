import { useEffect } from 'react';

import { lockLandscape, unlockOrientation } from '../../../services/orientation';
import { useStack } from '../../navigation/routes';

/** Holds the screen sideways for as long as it is open. */
export function useLandscape(): void {
  const navigation = useStack();
  useEffect(() => {
    lockLandscape();
    // iOS can ignore a lock that comes while the screen is still sliding in.
    const stopListening = navigation.addListener(
      'transitionEnd',
      ({ data }) => data.closing || lockLandscape(),
    );
    return () => {
      stopListening();
      unlockOrientation();
    };
  }, [navigation]);
}
