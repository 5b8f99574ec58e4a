import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { FakeVideoPlayer } from '../../tests/fakes/videoPlayer';
import { useMoviePlayer } from './moviePlayer';

let mockPlayer;
const mockToast = { say: jest.fn() };

jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({ useVideoPlayer: () => mockPlayer }));
jest.mock('./services', () => ({ useServices: () => ({}) }));
jest.mock('./toast', () => ({ useToast: () => mockToast }));
jest.mock('../services/film', () => ({
  listSoundTracks: async () => ({
    tracks: [
      { language: null, obstacle: 'It has no language tag.' },
      { language: 'English', obstacle: null },
      { language: 'Korean', obstacle: null },
    ],
  }),
}));

function open(audioTrack) {
  mockPlayer = new FakeVideoPlayer();
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return renderHook((movie) => useMoviePlayer('file:///film.mp4', { videoPath: 'film.mp4', ...movie }), {
    initialProps: { audioTrack },
    wrapper: ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>,
  });
}

test('the movie’s track is picked once the film has loaded, and one that cannot be is explained', async () => {
  const { rerender } = open(1);
  mockPlayer.availableAudioTracks = [{ language: 'en' }, { language: 'ko' }];
  act(() => mockPlayer.emit('sourceLoad'));
  await waitFor(() => expect(mockPlayer.audioTrack).toEqual({ language: 'en' }));

  rerender({ audioTrack: 2 });
  expect([mockPlayer.audioTrack, mockToast.say.mock.calls]).toEqual([{ language: 'ko' }, []]);
  rerender({ audioTrack: 0 });
  expect(mockToast.say.mock.calls).toEqual([['It has no language tag.']]);
});

test('a seek still counts as running, but not once it ends in a pause', () => {
  const { result } = open(null);
  act(() => {
    mockPlayer.become('readyToPlay');
    mockPlayer.play();
    mockPlayer.report();
    mockPlayer.become('loading');
    mockPlayer.pause();
    mockPlayer.report();
  });
  expect(result.current.running).toBe(true);
  act(() => mockPlayer.become('readyToPlay'));
  expect(result.current.running).toBe(false);
  act(() => mockPlayer.become('loading'));
  expect(result.current.running).toBe(false);
});
