import { maxBy, range, zip } from 'es-toolkit';

import type { TimeRange } from '../../types/scoring';
import type { Cue, Timing } from '../../types/timing';
import { AGREEMENT_MS, beyondStyleMs, type FittedSection, shiftOf } from './correction';
import { correctRange, roughWordCount } from './filmTimes';

/** Before the first anchor and after the last, a drift that has not shown yet stays small for this long. */
const TRUSTED_BEYOND_MS = 12_000;
/** Two jumps that cancel out could hide in a longer stretch with no anchor. */
const LONGEST_UNCHECKED_MS = 600_000;
const MOST_SEARCHES_IN_A_GAP = 3;
const LEAST_WORDS_TO_MATCH = 3;
const LEAST_SHARE_SPANNED = 0.8;

/** Whether lines have been placed near both ends of the file. Around any one line, drift looks like an offset. */
export function spansFile(sections: FittedSection[], cues: Cue[]): boolean {
  const indexes = sections.flatMap(({ anchors }) => anchors.map(({ index }) => index));
  return Math.max(...indexes) - Math.min(...indexes) >= LEAST_SHARE_SPANNED * cues.length;
}

/** Whether the anchors around a line leave no doubt where it is, even though it was not heard itself. */
export function isPinned(sections: FittedSection[], cues: Cue[], index: number): boolean {
  return sections.some(({ anchors }) => {
    const [first, last] = [anchors[0], anchors[anchors.length - 1]];
    const { startMs } = cues[index];
    if (index === 0) return first.cue.startMs - startMs <= TRUSTED_BEYOND_MS;
    if (index === cues.length - 1) return startMs - last.cue.startMs <= TRUSTED_BEYOND_MS;
    return first.index <= index && index <= last.index;
  });
}

/** Where a line may be: where the fit puts it and then, beside a jump, on the jump's other side. */
export function likelyPlaces(sections: FittedSection[], cues: Cue[], index: number): TimeRange[] {
  const before = sections.findLast(({ anchors }) => anchors[0].index <= index);
  const after = sections.find(({ anchors }) => anchors[anchors.length - 1].index >= index);
  const sides = before && after && before !== after ? [before, after] : [];
  return [sections, ...sides.map((side) => [{ ...side, fromMs: 0 }])].map((fit) =>
    correctRange(fit, cues[index]),
  );
}

/** Whether a gap inside a section needs no check. A drift that rests on its two ends alone may be a jump. */
function isBridged({ anchors, drift }: FittedSection, gapMs: number): boolean {
  const spanMs = anchors[anchors.length - 1].cue.startMs - anchors[0].cue.startMs;
  return gapMs <= LONGEST_UNCHECKED_MS && (drift === 0 || gapMs <= spanMs / 2);
}

/**
 * The next line around which to listen, so that a faulty file is corrected from end to end: the one farthest
 * from all that is known, in a gap that may hold drift or a jump. Null when no such gap is left.
 */
export function nextLineToSurvey(timing: Timing, sections: FittedSection[], cues: Cue[]): number | null {
  const isLoneAnchorOut =
    sections.length === 0 && timing.anchors.some((it) => Math.abs(shiftOf(it)) > AGREEMENT_MS);
  const isFitOut = sections.some(({ shiftMs, drift }) => drift !== 0 || beyondStyleMs(shiftMs) > 0);
  if (!isLoneAnchorOut && !isFitOut) return null;

  const anchored = sections.flatMap((section) => section.anchors.map(({ index }) => ({ index, section })));
  const candidates = zip([null, ...anchored], [...anchored, null]).flatMap(([before, after]) => {
    if (before && after?.section === before.section) {
      if (isBridged(before.section, cues[after.index].startMs - cues[before.index].startMs)) return [];
    }

    const [from, to] = [(before?.index ?? -1) + 1, after?.index ?? cues.length];
    const searched = timing.searched.filter((index) => index >= from && index < to);
    if (searched.length >= MOST_SEARCHES_IN_A_GAP) return [];

    const known = [...searched, ...[before, after].flatMap((side) => side?.index ?? [])];
    const leastMs = before && after ? 0 : TRUSTED_BEYOND_MS;
    return range(from, to)
      .filter((index) => roughWordCount(cues[index]) >= LEAST_WORDS_TO_MATCH)
      .map((index) => ({
        index,
        distanceMs: Math.min(...known.map((other) => Math.abs(cues[other].startMs - cues[index].startMs))),
      }))
      .filter(({ distanceMs }) => distanceMs > leastMs);
  });
  return maxBy(candidates, ({ distanceMs }) => distanceMs)?.index ?? null;
}
