import { maxBy, median, minBy, range, sumBy } from 'es-toolkit';

import type { Anchor, Cue, Section, Timing } from '../../types/timing';
import { lengthOf, loopHolds } from '../looping/ranges';
import { shiftAt } from './filmTimes';

/** A section, and the anchors that agree on it. */
export interface FittedSection extends Section {
  anchors: Anchor[];
}

/** Two lines of one file lead their speech by amounts that differ less than this. */
export const AGREEMENT_MS = 700;

const FRAME_RATES = [24000 / 1001, 24, 25];
/** None, and what subtitles made for one frame rate gain on a film at another. */
export const USUAL_DRIFTS = [...new Set(FRAME_RATES.flatMap((a) => FRAME_RATES.map((b) => a / b - 1)))];

/** The misfit, summed over the anchors, that each part of an explanation must save. */
const COST_MS = { usualDrift: 1500, section: 2000, otherDrift: 3000 };
const FASTEST_DRIFT = 0.3;
/** How many of a section's latest anchors the next one is held against. */
const RECENT_ANCHORS = 5;

/** How far out a well-timed file may be as a matter of style. Subtitlers err on the early side. */
const STYLE_MS = { early: 300, late: 150 };
/** The shift beyond style, summed over the anchors, that proves a fault: two lines 1.3 s early, or ten 0.5 s. */
const PROOF_MS = 2000;
const LONGEST_LEAD_MS = 400;

/** How much later an anchor's cue belongs. A third of a cue's spare time usually comes before the speech. */
export function shiftOf({ cue, speech }: Anchor): number {
  const leadMs = Math.min(LONGEST_LEAD_MS, Math.max(0, lengthOf(cue) - lengthOf(speech)) / 3);
  return speech.startMs - leadMs - cue.startMs;
}

/** An anchor's shift, less the part that a drift explains. */
export const shiftBeyond = (drift: number, anchor: Anchor): number =>
  shiftOf(anchor) - drift * anchor.cue.startMs;

/** Splits anchors into runs that agree. One that agrees with neither side is a careless cue, and is left out. */
function agreeingRuns(anchors: Anchor[], drift: number): Anchor[][] {
  const level = (run: Anchor[]): number => median(run.map((anchor) => shiftBeyond(drift, anchor)));
  const join = (runs: Anchor[][]): Anchor[][] => {
    const joined: Anchor[][] = [];
    for (const run of runs) {
      const last = joined.at(-1);
      if (last && Math.abs(level(last.slice(-RECENT_ANCHORS)) - level(run)) <= AGREEMENT_MS)
        last.push(...run);
      else joined.push(run);
    }
    return joined;
  };
  return join(join(anchors.map((anchor) => [anchor])).filter((run) => run.length > 1));
}

/** The median slope between anchors half the list apart, for a drift that no frame rate explains. */
function measuredDrift(anchors: Anchor[]): number {
  const half = Math.ceil(anchors.length / 2);
  return median(
    anchors.slice(half).map((late, at) => {
      const early = anchors[at];
      return (shiftOf(late) - shiftOf(early)) / (late.cue.startMs - early.cue.startMs);
    }),
  );
}

function explain(anchors: Anchor[], drift: number): { sections: FittedSection[]; costMs: number } {
  const sections = agreeingRuns(anchors, drift).map((run) => {
    const shiftMs = median(run.map((anchor) => shiftBeyond(drift, anchor)));
    return { fromMs: 0, shiftMs, drift, anchors: run };
  });
  const misfitMs = sumBy(sections, (section) =>
    sumBy(section.anchors, (anchor) => Math.abs(shiftBeyond(drift, anchor) - section.shiftMs)),
  );
  const strays = anchors.length - sumBy(sections, (section) => section.anchors.length);
  const driftMs = drift === 0 ? 0 : COST_MS[USUAL_DRIFTS.includes(drift) ? 'usualDrift' : 'otherDrift'];
  const jumps = Math.max(0, sections.length - 1);
  return { sections, costMs: misfitMs + driftMs + COST_MS.section * (jumps + strays / 2) };
}

/** A cut usually falls between scenes, so in the longest pause between two lines. */
function likeliestJumpMs(cues: Cue[], before: Anchor, after: Anchor): number {
  const pauseBefore = (index: number): number => cues[index].startMs - cues[index - 1].endMs;
  return cues[maxBy(range(before.index + 1, after.index + 1), pauseBefore) ?? after.index].startMs;
}

/** The simplest offset, drift and jumps that explain the anchors. Empty until two of them agree. */
export function fitSections(anchors: Anchor[], cues: Cue[]): FittedSection[] {
  const drifts = [...USUAL_DRIFTS, measuredDrift(anchors)].filter((drift) => Math.abs(drift) < FASTEST_DRIFT);
  const explanations = drifts.map((drift) => explain(anchors, drift));
  const sections = minBy(explanations, ({ costMs }) => costMs)?.sections ?? [];
  return sections.map((section, at) => {
    const before = sections[at - 1]?.anchors.at(-1);
    return before ? { ...section, fromMs: likeliestJumpMs(cues, before, section.anchors[0]) } : section;
  });
}

/** How much of a shift is more than style. */
export const beyondStyleMs = (shiftMs: number): number =>
  Math.max(0, shiftMs - STYLE_MS.early, -shiftMs - STYLE_MS.late);

/** Each line that its own loop fails speaks for a correction, and each that it holds speaks against. */
function isOutOfStep(section: FittedSection): boolean {
  const proofMs = sumBy(section.anchors, ({ cue, speech }) => {
    const excessMs = beyondStyleMs(shiftAt([section], cue.startMs));
    return loopHolds(cue, speech, 0) ? -excessMs : excessMs;
  });
  return proofMs >= PROOF_MS;
}

/** The part of a fit that is sure enough to apply. Every other section stays exactly as it is. */
export function correctionOf(sections: FittedSection[]): Section[] {
  if (!sections.some(isOutOfStep)) return [];
  return sections.map((section) => {
    const { fromMs, shiftMs, drift } = section;
    return isOutOfStep(section) ? { fromMs, shiftMs, drift } : { fromMs, shiftMs: 0, drift: 0 };
  });
}

/** What was wrong with the subtitles. Null when nothing was, or it is too soon to say what. */
export function describeCorrection({ correction, isDiagnosed }: Timing): string | null {
  if (!isDiagnosed || correction.length === 0) return null;
  const [{ shiftMs, drift }, ...jumps] = correction;
  // A film's two ends cannot tell drift from jumps, so this must be true of either.
  if (jumps.length > 0 || drift !== 0) return 'The subtitles slipped out of step as the film went on.';
  return `The subtitles were ${(Math.abs(shiftMs) / 1000).toFixed(1)} s ${shiftMs < 0 ? 'late' : 'early'}.`;
}
