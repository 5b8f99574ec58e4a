import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../components/basics';
import { EmptyState } from '../../components/feedback';
import { LongList, Page, PageTitle } from '../../components/layout';
import { Tally } from '../../components/review';
import { SPACE } from '../../constants/theme';
import { useFavourites } from '../../context/libraryQueries';
import { useToday } from '../../context/today';
import { groupFavourites, isDue, startRun, type FavouriteGroup } from '../../features/review';
import type { Favourite } from '../../types/library';
import { useStack } from '../navigation/routes';
import { FavouriteRow } from './components/FavouriteRow';

type Row = FavouriteGroup | Favourite;

const isHeading = (row: Row): row is FavouriteGroup => 'favourites' in row;

/** The Favourites tab: starred lines, those due today first. */
export function FavouritesScreen(): ReactElement {
  const navigation = useStack();
  const day = useToday();
  const favourites = useFavourites();
  const rows = useMemo(
    () => groupFavourites(favourites ?? [], day).flatMap((group): Row[] => [group, ...group.favourites]),
    [favourites, day],
  );

  if (!favourites) return <Page inTabs />;
  if (favourites.length === 0) {
    return (
      <Page inTabs scrolls>
        <PageTitle>Favourites</PageTitle>
        <EmptyState
          icon="star-outline"
          title="No starred lines yet"
          sentence="Star a line to review it after 1, 2, 4, 7, 14 and 30 days."
        />
      </Page>
    );
  }

  const dueCount = favourites.filter((favourite) => isDue(favourite, day)).length;
  const review = (chosen: Favourite): void => {
    const run = startRun(chosen, favourites, day);
    navigation.navigate('Practice', { ...run.lines[0], review: run });
  };

  return (
    <Page inTabs>
      <LongList
        data={rows}
        getItemType={(row) => (isHeading(row) ? 'heading' : 'line')}
        keyExtractor={(row) => (isHeading(row) ? `heading ${row.movieId}` : row.lineId)}
        ListHeaderComponent={
          <View style={[shared.listItem, styles.title]}>
            <PageTitle>Favourites</PageTitle>
            <Tally counts={{ 'To review': dueCount, Starred: favourites.length }} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={shared.listItem}>
            {isHeading(item) ? (
              <Words type="header" role="heading" style={styles.heading}>
                {item.title}
              </Words>
            ) : (
              <FavouriteRow favourite={item} day={day} onPress={() => review(item)} />
            )}
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  title: { gap: SPACE.l, paddingTop: SPACE.l },
  heading: { paddingTop: SPACE.xs },
});
