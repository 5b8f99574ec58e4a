import { orderBy } from 'es-toolkit';
import type { InputAudioTrack } from 'mediabunny';

import type { FileStore } from '../files/types';
import { codecOf, familiarName, playsEverywhere, playsOn } from './codecs';
import { languageName } from './languages';
import { withFilm, type Film } from './openFilm';

/** One of a film's sound tracks, as the learner is shown it. */
export interface SoundTrack {
  /** Among the sound tracks, in the file's order, from 0. */
  index: number;
  label: string;
  /** In words, such as "English". Null when it is not tagged. */
  language: string | null;
  codec: string;
  /** Why this platform cannot play it, ready to show. Null when it can. */
  obstacle: string | null;
}

/** A film's sound tracks, and which may be its English dialogue, best first. With one candidate, the tags decided. */
export interface SoundTracks {
  tracks: SoundTrack[];
  candidates: number[];
}

/** A sound track and what its tags say. */
export interface TaggedTrack {
  track: InputAudioTrack;
  index: number;
  language: string | null;
  name: string | null;
  codec: string;
  isCommentary: boolean;
  isDefault: boolean;
}

const COMMENTARY_NAME = /commentary|descripti|코멘터리|해설/i;

const UNTAGGED_ON_IOS =
  'This device cannot switch to a sound track that has no language tag, so it may play another one. ' +
  'Convert the film with only its English track.';

/** Higher for likelier English dialogue. An untagged track may be English; one tagged as a dub is not. */
function likelihoodOf({ language, isCommentary }: TaggedTrack): number {
  if (isCommentary) return 0;
  if (language === null) return 2;
  return language === 'English' ? 3 : 1;
}

/** A film's sound tracks, best first: English dialogue, in a codec that plays anywhere if there is a choice. */
export async function rankedTracksOf({ input, trackBoxes }: Film): Promise<TaggedTrack[]> {
  const tracks = (await input.getAudioTracks()).map(async (track, index): Promise<TaggedTrack> => {
    const { commentary, visuallyImpaired, default: isDefault } = await track.getDisposition();
    const name = await track.getName();
    return {
      track,
      index,
      language: languageName(trackBoxes.get(track.id)?.quickTimeLanguage ?? (await track.getLanguageCode())),
      name,
      codec: await codecOf(track),
      isCommentary: commentary || visuallyImpaired || COMMENTARY_NAME.test(name ?? ''),
      isDefault,
    };
  });
  return orderBy(
    await Promise.all(tracks),
    [likelihoodOf, ({ codec }) => playsEverywhere(codec), 'isDefault'],
    ['desc'],
  );
}

/** The ranked tracks that the tags leave in the running and that a platform decodes. */
export const candidatesAmong = (ranked: TaggedTrack[], platform: string): TaggedTrack[] =>
  ranked.filter((track) => likelihoodOf(track) === likelihoodOf(ranked[0]) && playsOn(platform, track.codec));

/** Why a platform cannot play one of a film's tracks, ready to show, or null when it can. */
export function obstacleTo(track: TaggedTrack, all: TaggedTrack[], platform: string): string | null {
  if (!playsOn(platform, track.codec)) return `This device cannot play ${familiarName(track.codec)} audio.`;
  // expo-video lists only tagged tracks on iOS, so an untagged one plays only if the system picks it.
  const isSystemsPick = all.length === 1 || (track.isDefault && all.every(({ language }) => !language));
  return platform === 'ios' && !track.language && !isSystemsPick ? UNTAGGED_ON_IOS : null;
}

/** Lists a stored film's sound tracks for a platform (a value of `Platform.OS`). */
export async function listSoundTracks(
  files: FileStore,
  videoPath: string,
  platform: string,
): Promise<SoundTracks> {
  const ranked = await withFilm(files, videoPath, rankedTracksOf);
  return {
    tracks: orderBy(ranked, ['index'], ['asc']).map((track) => ({
      index: track.index,
      label: [...new Set([track.language ?? `Track ${track.index + 1}`, track.name])]
        .filter(Boolean)
        .join(', '),
      language: track.language,
      codec: familiarName(track.codec),
      obstacle: obstacleTo(track, ranked, platform),
    })),
    candidates: candidatesAmong(ranked, platform).map(({ index }) => index),
  };
}
