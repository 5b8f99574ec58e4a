import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared, Words } from '../../components/basics';
import { EmptyState } from '../../components/feedback';
import { LongList, Page, PageTitle } from '../../components/layout';
import { SPACE } from '../../constants/theme';
import { useMovies } from '../../context/libraryQueries';
import { ContinueCard } from './components/ContinueCard';
import { MovieRow } from './components/MovieRow';
import { StartButtons } from './components/StartButtons';

/** The Home tab: the last line practised, the ways to add a movie, and the movies. */
export function MoviesScreen(): ReactElement {
  const movies = useMovies();
  if (!movies) return <Page inTabs />;

  if (movies.length === 0) {
    return (
      <Page inTabs scrolls>
        <PageTitle>Shadowing Coach</PageTitle>
        <EmptyState
          icon="film-outline"
          title="Say it like the actor"
          sentence="Loop a line from a film you own, say it back, and see which words and stresses went wrong."
        />
        <StartButtons />
      </Page>
    );
  }

  return (
    <Page inTabs>
      <LongList
        data={movies}
        keyExtractor={(movie) => movie.id}
        renderItem={({ item }) => <MovieRow movie={item} />}
        ListHeaderComponent={
          <View style={[shared.column, styles.section]}>
            <PageTitle>Shadowing Coach</PageTitle>
            <ContinueCard movies={movies} />
            <StartButtons hasMovies />
            <Words type="header" role="heading">
              Your movies
            </Words>
          </View>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.l, paddingBottom: SPACE.m, paddingTop: SPACE.l } });
