import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ReviewRun } from '../../features/review';
import type { LineAddress } from '../../types/library';

export type TabRoutes = { Home: undefined; Favourites: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: undefined;
  Import: undefined;
  /** With a movie, edits its typed lines. */
  ManualEntry: { movieId: string } | undefined;
  /** Opens at the last line practised. `replace` asks for a new file at once. */
  LineList: { movieId: string; replace?: 'video' | 'subtitles' };
  /** A `review` puts Practice in review mode, stepping through its lines. */
  Practice: LineAddress & { review?: ReviewRun };
  ReviewSummary: { review: ReviewRun };
  Player: { movieId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** The stack, from any screen or tab. */
export const useStack = (): NativeStackNavigationProp<StackRoutes> => useNavigation();
