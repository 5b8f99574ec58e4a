import { desc, type Input, type InputAudioTrack } from 'mediabunny';

import { codecOf, playsEverywhere } from './codecs';

/** An untagged track may be English; one tagged as a dub is not. */
const LANGUAGE_RANK: Record<string, number> = { eng: 2, und: 1 };

/** The audio track that a learner shadows: English dialogue, in a codec that plays anywhere if there is a choice. */
export async function englishTrackOf(input: Input): Promise<InputAudioTrack | undefined> {
  const [best] = await input.getAudioTracks({
    async sortBy(track) {
      const disposition = await track.getDisposition();
      const preferences = [
        LANGUAGE_RANK[await track.getLanguageCode()] ?? 0,
        Number(!disposition.commentary && !disposition.visuallyImpaired),
        Number(playsEverywhere(await codecOf(track))),
        Number(disposition.default),
      ];
      return preferences.map((preference) => desc(preference));
    },
  });
  return best;
}
