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

const TITLE = '(?:Mrs?|Ms|Dr|St|Lt|Sgt|Capt|Col|Gen|Prof|Det)\\.';
const NAME = `(?:${TITLE}|[A-ZÀ-Þ][A-Za-zÀ-ÿ'’-]*[a-zß-ÿ])`;
const ROLE =
  '(?:wo)?m[ae]n|boy|girl|voice|narrator|announcer|officer|(?:on|over) (?:radio|phone|TV)|#?\\d+|&';
/** Words that people say before a colon, and that nobody is called. */
const ANNOUNCING =
  'Remember|Listen|Look|Note|Warning|Attention|Question|Answer|Rule|Step|Lesson|Chapter|Number|Plan|Dear|' +
  'One|Two|Three|First|Second|Third|Next|Finally|Now|So|And|But|Or|Then|Also|Well|Okay|Yes|No|Please';
const MIXED_CASE_LABEL = new RegExp(
  `^(?!(?:${ANNOUNCING})[ :])${NAME}(?: (?:${NAME}|${ROLE})){0,2}\\s*(?:${BRACKETED})?:(?!\\d|\\s*$)`,
);

/** The start of the line, or whatever may end one speaker's turn. */
const TURN_BREAK = new RegExp(`^\\s*|[.!?…](?<!\\b${TITLE})["”'’]?\\s+|[\\])♩♪♫♬>]\\s*|\\n\\s*`, 'g');

/** The marks that open a turn at `position`, as in "- MAN 2: ". */
function findTurnOpeners(text: string, position: number): Span[] {
  const rest = text.slice(position);
  const label = /[a-z]/.test(text) ? LABEL : LABEL_AMONG_CAPITALS;
  const opener =
    DIALOGUE_DASH.exec(rest) ?? STARRED_CUE.exec(rest) ?? label.exec(rest) ?? MIXED_CASE_LABEL.exec(rest);
  // "NO. JOHN:" is a shout and then a label, while "DR. NO:" is one label.
  if (!opener || /(?:^| )(?!(?:MRS?|MS|DR|ST|LT|SGT|CAPT|COL|GEN|PROF|DET)\.)[A-Z]{2,}\. /.test(opener[0]))
    return [];
  const end = position + opener[0].length;
  const next = text.length - text.slice(end).trimStart().length;
  return [{ start: position, end }, ...findTurnOpeners(text, next)];
}

const findAllTurnOpeners = (text: string): Span[] =>
  [...text.matchAll(TURN_BREAK)].flatMap((match) => findTurnOpeners(text, match.index + match[0].length));

/** Labels such as "John:". They are taken as unspoken, but may be speech: "Destination: Mars." */
export const findDoubtfulLabels = (text: string): Span[] =>
  findAllTurnOpeners(text).filter(({ start }) => MIXED_CASE_LABEL.test(text.slice(start)));

/** The stretches of a line that nobody says aloud, in order and never touching. */
export function findUnspoken(text: string): Span[] {
  const spans = findAllTurnOpeners(text);
  for (const match of text.matchAll(ANYWHERE)) {
    spans.push({ start: match.index, end: match.index + match[0].length });
  }

  const merged: Span[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1];
    if (last && text.slice(last.end, span.start).trim() === '') last.end = Math.max(last.end, span.end);
    else merged.push(span);
  }
  return merged;
}
