import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';

import { COLOURS, SPACE } from '../../constants/theme';
import { useServices } from '../../context/services';
import { describeFailure } from '../../features/format';
import { listSoundTracks } from '../../services/film';
import type { Movie } from '../../types/library';
import { ErrorText, Icon, shared, Tappable, Words } from '../basics';

/** A film's sound tracks, to go in a sheet. The one chosen is both played and studied. */
export function SoundTrackChoice({ movie, onDone }: { movie: Movie; onDone: () => void }): ReactElement {
  const { database, files } = useServices();
  const cache = useQueryClient();
  const listing = useQuery({
    queryKey: ['soundTracks', movie.videoPath],
    queryFn: () => listSoundTracks(files, movie.videoPath ?? '', Platform.OS),
    throwOnError: false,
  });
  const choice = useMutation({
    mutationFn: (index: number) => database.timings.chooseTrack(movie.id, index),
    onSuccess: () => cache.invalidateQueries({ queryKey: ['movie', movie.id] }).then(onDone),
  });

  if (listing.isError) return <ErrorText>The video file could not be read. Re-import the video.</ErrorText>;
  if (!listing.data) return <ActivityIndicator color={COLOURS.blueMark} aria-label="Reading the film" />;
  return (
    <View role="radiogroup" aria-label="Sound track">
      {listing.data.tracks.map(({ index, label, codec, obstacle }) => (
        <Tappable
          key={index}
          role="radio"
          aria-checked={index === movie.audioTrack}
          aria-disabled={obstacle !== null}
          onPress={obstacle ? undefined : () => choice.mutate(index)}
          style={[shared.row, styles.track]}
        >
          <Icon
            name={obstacle ? 'ban' : index === movie.audioTrack ? 'radio-button-on' : 'radio-button-off'}
            colour={obstacle ? 'supporting' : 'blueMark'}
            size={22}
          />
          <View style={shared.fill}>
            <Words>{label}</Words>
            <Words type="supporting" colour="supporting">
              {obstacle ?? codec}
            </Words>
          </View>
        </Tappable>
      ))}
      {choice.isError && <ErrorText>{describeFailure(choice.error)}</ErrorText>}
    </View>
  );
}

const styles = StyleSheet.create({ track: { paddingVertical: SPACE.m } });
