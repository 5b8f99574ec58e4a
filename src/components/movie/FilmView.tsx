import { VideoView, type VideoPlayer } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** A film's picture, whole, filling its parent. The screen around it provides the controls. */
export function FilmView({ player }: { player: VideoPlayer }): ReactElement {
  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores rounded corners and lags behind a scroll.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { height: '100%', position: 'absolute', width: '100%' } });
