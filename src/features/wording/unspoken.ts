/** A stretch of a line's text; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

const NAME_PART = "(?:Mc|Mac)?[A-ZÀ-Þ][A-ZÀ-Þ0-9.'’-]*";
const NEXT_NAME_PART = ` (?:${NAME_PART}|#?\\d+|&)`;
const BRACKETED = '\\[[^\\[\\]]*\\]|\\([^()]*\\)|\\{[^{}]*\\}';

const HANGUL = '[ㄱ-ㆎ가-힣]+';

/** Sound cues, also those cut off by the cue's edge, music notes, the captioner's ">>" and Korean. */
const ANYWHERE = new RegExp(
  `${BRACKETED}|${HANGUL}|\\[[^\\[\\]]*$|^[^\\[\\]]*\\]|[♩♪♫♬¶]+|>>+|#(?=\\s|$)`,
  'g',
);

const DIALOGUE_DASH = /^[-‐–—]+/;
const STARRED_CUE = /^\*[^*]+\*(?=\s|$)/;
const labelOfUpTo = (words: number): RegExp =>
  new RegExp(`^(?=\\S\\S)${NAME_PART}(?:${NEXT_NAME_PART}){0,${words - 1}}\\s*(?:${BRACKETED})?:(?!\\d)`);
const LABEL = labelOfUpTo(4);
// Capitals prove nothing in a line that is all capitals, so "LISTEN TO ME:" must stay speech.
const LABEL_AMONG_CAPITALS = labelOfUpTo(2);

/** The start of the line, or whatever may end one speaker's turn. */
const TURN_BREAK = /^\s*|[.!?…]["”'’]?\s+|[\])♩♪♫♬>]\s*|\n\s*/g;

/** The marks that open a turn at `position`, as in "- MAN 2: ". */
function findTurnOpeners(text: string, position: number): Span[] {
  const rest = text.slice(position);
  const label = /[a-z]/.test(text) ? LABEL : LABEL_AMONG_CAPITALS;
  const opener = DIALOGUE_DASH.exec(rest) ?? STARRED_CUE.exec(rest) ?? label.exec(rest);
  // "NO. JOHN:" is a shout and then a label, while "DR. NO:" is one label.
  if (!opener || /(?:^| )(?!(?:MRS?|MS|DR|ST|LT|SGT|CAPT|COL|GEN|PROF|DET)\.)[A-Z]{2,}\. /.test(opener[0]))
    return [];
  const end = position + opener[0].length;
  const next = text.length - text.slice(end).trimStart().length;
  return [{ start: position, end }, ...findTurnOpeners(text, next)];
}

/** The stretches of a line that nobody says aloud, in order and never touching. */
export function findUnspoken(text: string): Span[] {
  const spans: Span[] = [];
  for (const match of text.matchAll(ANYWHERE)) {
    spans.push({ start: match.index, end: match.index + match[0].length });
  }
  for (const match of text.matchAll(TURN_BREAK)) {
    spans.push(...findTurnOpeners(text, match.index + match[0].length));
  }

  const merged: Span[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && text.slice(last.end, span.start).trim() === '') last.end = Math.max(last.end, span.end);
    else merged.push(span);
  }
  return merged;
}
