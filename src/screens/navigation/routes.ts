import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LineAddress } from '../../types/library';

export type TabRoutes = { Home: undefined; Favourites: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: undefined;
  Import: undefined;
  ManualEntry: undefined;
  LineList: { movieId: string };
  /** A `reviewQueue` puts Practice in review mode, stepping through those lines. */
  Practice: LineAddress & { reviewQueue?: LineAddress[] };
  Player: { movieId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The stack, from any screen or tab. */
export const useStack = (): NativeStackNavigationProp<StackRoutes> => useNavigation();
