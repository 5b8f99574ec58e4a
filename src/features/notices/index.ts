import { lexer, type MarkedToken, type Token } from 'marked';

/** A heading, a paragraph, or a work's name over its details. */
export interface NoticeBlock {
  kind: 'heading' | 'paragraph' | 'work';
  text: string;
  details?: string;
}

function plainText(tokens: Token[]): string {
  const pieces = (tokens as MarkedToken[]).map((token) => {
    const text =
      'tokens' in token && token.tokens ? plainText(token.tokens) : 'text' in token ? token.text : token.raw;
    const hidesAddress = token.type === 'link' && !token.href.startsWith('#') && token.href !== text;
    return hidesAddress ? `${text} (${token.href})` : text;
  });
  return pieces.join('');
}

/** The file's rows are wrapped for an editor, and a phone must wrap them afresh. */
const paragraphsOf = (text: string): NoticeBlock[] =>
  text
    .split(/\n\s*\n/)
    .filter((paragraph) => paragraph.trim())
    .map((paragraph) => ({ kind: 'paragraph', text: paragraph.replace(/\s+/g, ' ').trim() }));

function blocksOf(token: MarkedToken): NoticeBlock[] {
  if (token.type === 'heading') return token.depth > 1 ? [{ kind: 'heading', text: plainText([token]) }] : [];
  if (token.type !== 'table') return paragraphsOf(plainText([token]));
  return token.rows.map((cells) => {
    const [text, ...details] = cells.map(({ tokens }) => plainText(tokens));
    return { kind: 'work', text, details: details.join('\n') };
  });
}

/** The third-party notices, from Markdown to blocks that fit a narrow screen. The title is left out. */
export const parseNotices = (markdown: string): NoticeBlock[] =>
  (lexer(markdown) as MarkedToken[]).flatMap(blocksOf);
