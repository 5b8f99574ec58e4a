import type { AudioTrack, VideoPlayer } from 'expo-video';

import type { SoundTrack } from '../film';

const CANNOT_SWITCH =
  'This device cannot switch to the chosen sound track, so it may play another one. ' +
  'Convert the film with only that track.';

const isEnglish = ({ language }: AudioTrack): boolean => /^eng?([-_]|$)/i.test(language);

/** iOS leaves untagged tracks out of its list and may reorder the rest, so a track is found by its language. */
function selectByLanguage(player: VideoPlayer, tracks: SoundTrack[], chosen: SoundTrack): boolean {
  const english = chosen.language === 'English';
  const inFile = tracks.filter(({ language }) => language && (language === 'English') === english);
  const listed = player.availableAudioTracks.filter((track) => isEnglish(track) === english);
  const wanted = listed[inFile.indexOf(chosen)] ?? listed[0];
  if (!wanted) return false;
  player.audioTrack = wanted;
  // expo-video then plays the first track with that label and language, which may be an earlier one.
  const played = listed.findIndex(
    ({ label, language }) => label === wanted.label && language === wanted.language,
  );
  return inFile[played].label === chosen.label;
}

/** Has a loaded phone player play one of its film's tracks. Gives what to tell the learner if it cannot. */
export function selectSoundTrack(
  player: VideoPlayer,
  tracks: SoundTrack[],
  index: number,
  platform: string,
): string | null {
  const chosen = tracks[index];
  if (chosen.obstacle) return chosen.obstacle;
  if (platform === 'ios')
    return !chosen.language || selectByLanguage(player, tracks, chosen) ? null : CANNOT_SWITCH;

  const listed = player.availableAudioTracks[index];
  if (!listed) return CANNOT_SWITCH;
  player.audioTrack = listed;
  return null;
}
