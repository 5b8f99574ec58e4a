import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../components/basics';
import { Button } from '../../components/controls';
import { LongList, Page, TopBar } from '../../components/layout';
import { Tally } from '../../components/review';
import { SPACE } from '../../constants/theme';
import { useFavourites } from '../../context/libraryQueries';
import { useToday } from '../../context/today';
import { describeNextReview, reviewedInRun } from '../../features/review';
import type { ScreenProps } from '../navigation/routes';
import { ReviewedRow } from './components/ReviewedRow';

/** The end of a review: what was done, and when the next one is due. */
export function ReviewSummaryScreen({ navigation, route }: ScreenProps<'ReviewSummary'>): ReactElement {
  const { review } = route.params;
  const day = useToday();
  const favourites = useFavourites();
  const reviewed = useMemo(() => reviewedInRun(review, favourites ?? []), [review, favourites]);
  const gotCount = reviewed.filter(({ verdict }) => verdict === 'got-it').length;

  return (
    <Page
      header={<TopBar>Review complete</TopBar>}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <LongList
        data={reviewed}
        keyExtractor={({ lineId }) => lineId}
        ListHeaderComponent={
          <View style={[shared.listItem, styles.totals]}>
            <Tally counts={{ 'Got it': gotCount, Again: reviewed.length - gotCount }} />
            <Words type="strong" centred aria-live="polite">
              {describeNextReview(favourites ?? [], day)}
            </Words>
          </View>
        }
        renderItem={({ item }) => (
          <View style={shared.listItem}>
            <ReviewedRow line={item} day={day} />
          </View>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ totals: { gap: SPACE.l, paddingBottom: SPACE.l, paddingTop: SPACE.l } });
