const ATTRIBUTES = '(?![^\\s>])[^<>]*';
const START = `start\\s*=\\s*(?:["']\\s*)?(\\d{1,9})(?!\\d)`;
const PARAGRAPH = `<p(${ATTRIBUTES})>?`;
/**
 * Whatever ends a paragraph: a SYNC with any P that follows at once, a further P, or the document's edge,
 * since files are sometimes pasted end to end. Closing tags are rare, and even ">" may be missing.
 */
const BOUNDARY = new RegExp(
  `<sync(?:\\s[^<>]*?${START}[^<>]*|(${ATTRIBUTES}))>?(?:\\s*${PARAGRAPH})?|${PARAGRAPH}|</body|</?sami|<head>`,
  'gi',
);
const CLASS = /class\s*=\s*(?:["']\s*)?([^\s"']+)/i;
const SPEAKER_NAME = /\bid\s*=\s*["']?source/i;
const CLASS_STYLE = /\.([\w-]{1,40})\s*\{([^{}]*)\}/g;
const LANGUAGE_PROPERTIES = [/\blang\s*:([^;]*)/i, /\bname\s*:([^;]*)/i];

/** The style sheet's comment is often left open, so only the comments after it are removed. */
function bodyOf(text: string): string {
  const head = /<\/style|<body|(<sync\s)/i.exec(text);
  const body = head && !head[1] ? text.slice(head.index) : text;
  if (!body.includes('<!--')) return body;
  const closed = body.lastIndexOf('-->') + '-->'.length;
  return body.slice(0, closed).replace(/<!--[^]*?-->/g, '') + body.slice(closed);
}

/**
 * Visits each paragraph of dialogue in the file's order, with its class in upper case. A SYNC with no P
 * counts as a paragraph with no class. Gives the number of cues passed over for having no time.
 */
export function readParagraphs(
  text: string,
  visit: (startMs: number, className: string | null, markup: string) => 'continue' | 'stop',
): number {
  const body = bodyOf(text);
  const boundaries = new RegExp(BOUNDARY);
  let untimed = 0;
  let startMs: number | null = null;
  // Thousands of paragraphs in a row have the same attributes.
  let last = { attributes: '', className: null as string | null, isSpeakerName: false };

  for (let tag = boundaries.exec(body), next; tag; tag = next) {
    const textStart = boundaries.lastIndex;
    next = boundaries.exec(body);
    const [, start, withoutStart, firstParagraph, furtherParagraph] = tag;
    const markup = body.slice(textStart, next?.index).trim();
    if (furtherParagraph === undefined) startMs = start === undefined ? null : Number(start);
    if (withoutStart !== undefined && !/^(?:&nbsp;?)?$/i.test(markup)) untimed += 1;
    if (startMs === null) continue;

    const attributes = firstParagraph ?? furtherParagraph ?? '';
    if (attributes !== last.attributes) {
      const className = CLASS.exec(attributes)?.[1].toUpperCase() ?? null;
      last = { attributes, className, isSpeakerName: SPEAKER_NAME.test(attributes) };
    }
    if (!last.isSpeakerName && visit(startMs, last.className, markup) === 'stop') break;
  }
  return untimed;
}

/** Each class's `lang` and `Name` from the style sheet, by its name in upper case. */
export function declaredLanguages(text: string): Map<string, string[]> {
  const head = text.slice(0, Math.max(0, text.search(/<sync\s/i)));
  const languages = new Map<string, string[]>();
  for (const [, name, style] of head.matchAll(CLASS_STYLE)) {
    languages.set(
      name.toUpperCase(),
      LANGUAGE_PROPERTIES.flatMap((property) => property.exec(style)?.[1] ?? []),
    );
  }
  return languages;
}
