import { selectSoundTrack } from './selectSoundTrack';

const inFile = (...labels) =>
  labels.map((label, index) => ({ index, label, language: label?.split(',')[0] ?? null, obstacle: null }));

function select(platform, tracks, index, languages) {
  const player = { availableAudioTracks: languages.map((language) => ({ language, label: language })) };
  const notice = selectSoundTrack(player, tracks, index, platform);
  return { picked: player.availableAudioTracks.indexOf(player.audioTrack), notice };
}

test('Android lists every track, so an untagged one is picked by its index', () => {
  expect(select('android', inFile('Korean', null), 1, ['ko', null])).toEqual({ picked: 1, notice: null });
});

test.each([
  ['as in the file', inFile('Korean', 'English'), 1, ['ko', 'en'], 1],
  ['reordered', inFile('Korean', 'English'), 1, ['en_US', 'ko'], 0],
  ['shortened by an untagged track', inFile(null, 'English', 'Korean'), 1, ['en', 'ko'], 0],
  ['holding two English tracks', inFile('English', 'Korean', 'English'), 2, ['ko', 'en-US', 'en-GB'], 2],
  ['holding one dialogue in two codecs', inFile('English', 'English'), 1, ['en'], 0],
  ['holding the dialogue under a wrong tag', inFile(null, 'English', 'Korean'), 2, ['en', 'ko'], 1],
])('iOS finds the track in a list that is %s', (_, tracks, index, languages, picked) => {
  expect(select('ios', tracks, index, languages)).toEqual({ picked, notice: null });
});

test.each([
  ['a commentary of the same language comes first', inFile('English, Commentary', 'English'), ['en', 'en']],
  ['it does not list the track', inFile('Korean', 'English'), ['ko']],
])('iOS says that it cannot switch when %s', (_, tracks, languages) => {
  expect(select('ios', tracks, 1, languages).notice).toMatch('cannot switch');
});

test('a track that the device cannot play is left alone, with the reason', () => {
  const [dub, dialogue] = inFile('Korean', null);
  const tracks = [dub, { ...dialogue, obstacle: 'No language tag.' }];
  expect(select('ios', tracks, 1, ['ko'])).toEqual({ picked: -1, notice: 'No language tag.' });
});
