import { clamp, maxBy, omit, orderBy, sortBy, sumBy, uniqBy } from 'es-toolkit';

import type { Anchor, Section } from '../../types/timing';
import { lengthOf, overlapMs } from '../looping/ranges';
import { AGREEMENT_MS, shiftBeyond, shiftOf, USUAL_DRIFTS } from './correction';
import { shiftAt } from './filmTimes';
import type { Match } from './matching';

// Each point of evidence makes a chance agreement about ten times rarer.
const LEAST_EVIDENCE = 8;
const LEAST_LEAD = 2;
/** Most faults are small, and a film has few lines this near that could agree by chance. */
const NEAR = { withinMs: 30_000, evidence: 3 };

/** The evidence that a shift gains by being this close to what was expected. None is left at half an hour. */
const nearness = (distanceMs: number): number =>
  clamp(NEAR.evidence - Math.log2(distanceMs / NEAR.withinMs) / 2, 0, NEAR.evidence);

const errorMs = (sections: Section[], anchor: Anchor): number =>
  Math.abs(shiftOf(anchor) - shiftAt(sections, anchor.cue.startMs));

/** Whether a line's speech is where a fit expects it. An empty fit expects it at its cue. */
export const agreesWith = (sections: Section[], anchor: Anchor): boolean =>
  errorMs(sections, anchor) <= AGREEMENT_MS;

const isSameSpeech = (a: Anchor, b: Anchor): boolean =>
  overlapMs(a.speech, b.speech) > Math.min(lengthOf(a.speech), lengthOf(b.speech)) / 2;

const strongestOfEachLine = (matches: Match[]): Match[] =>
  uniqBy(orderBy(matches, ['evidence'], ['desc']), ({ index }) => index);

/** The matches of two or more lines that agree on a shift, unless another shift explains that speech as well. */
function findConsensus(matches: Match[], sections: Section[]): Match[] {
  const groups = USUAL_DRIFTS.flatMap((drift) => {
    const shifts = matches.map((match) => shiftBeyond(drift, match));
    return matches.map((seed, at) => {
      const members = strongestOfEachLine(
        matches.filter((_, other) => Math.abs(shifts[other] - shifts[at]) <= AGREEMENT_MS),
      );
      return {
        seed,
        members,
        evidence:
          nearness(Math.max(...members.map((member) => errorMs(sections, member)))) +
          sumBy(members, ({ evidence }) => evidence),
      };
    });
  });
  const best = maxBy(
    groups.filter(({ seed, members }) => members.some((member) => !isSameSpeech(member, seed))),
    ({ evidence }) => evidence,
  );
  if (!best || best.evidence < LEAST_EVIDENCE) return [];

  const isRival = ({ members }: (typeof groups)[number]): boolean =>
    members.every((member) => best.members.every(({ index }) => index !== member.index)) &&
    members.some((member) => best.members.some((own) => isSameSpeech(own, member)));
  return groups.some((group) => group.evidence > best.evidence - LEAST_LEAD && isRival(group))
    ? []
    : best.members;
}

/** The matches that can be believed: those where the fit expects them, and any that agree on something new. */
export function confirmMatches(matches: Match[], anchors: Anchor[], sections: Section[]): Anchor[] {
  const unexplained = (candidates: Match[], known: Anchor[]): Match[] =>
    candidates.filter((match) => !known.some((it) => it.index === match.index || isSameSpeech(it, match)));

  const fresh = unexplained(matches, anchors);
  const expected = strongestOfEachLine(fresh.filter((match) => agreesWith(sections, match)));
  const agreed = findConsensus(unexplained(fresh, expected), sections);
  return [...expected, ...agreed].map((match) => omit(match, ['evidence']));
}

/** Adds anchors, each in place of any that its line had. */
export const addAnchors = (anchors: Anchor[], added: Anchor[]): Anchor[] =>
  sortBy(
    uniqBy([...added, ...anchors], ({ index }) => index),
    ['index'],
  );
