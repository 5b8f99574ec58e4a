/** Text in runs, of which the marked ones went wrong. */
export type MarkedText = { text: string; marked: boolean }[];

/** Joins neighbouring pieces that are marked alike. */
export function joinRuns(pieces: MarkedText): MarkedText {
  const runs: MarkedText = [];
  for (const { text, marked } of pieces) {
    const last = runs.at(-1);
    if (last?.marked === marked) last.text += text;
    else if (text !== '') runs.push({ text, marked });
  }
  return runs;
}
