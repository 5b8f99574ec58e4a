import fs from 'node:fs';

import { parseNotices } from '.';

test('a table row becomes a work, and outside links keep their address', () => {
  const markdown = `# Title
## Fonts
| Work | Copyright | Licence |
| --- | --- | --- |
| [Inter](https://example.com/inter), from <https://example.com> | © A & B's | [OFL](#ofl) |

\`\`\`text
Provided "AS IS",
without warranty.

1. Keep this notice.
\`\`\``;
  expect(parseNotices(markdown)).toEqual([
    { kind: 'heading', text: 'Fonts' },
    {
      kind: 'work',
      text: 'Inter (https://example.com/inter), from https://example.com',
      details: "© A & B's\nOFL",
    },
    { kind: 'paragraph', text: 'Provided "AS IS", without warranty.' },
    { kind: 'paragraph', text: '1. Keep this notice.' },
  ]);
});

test('the app shows every word of the project’s notices, in order', () => {
  const markdown = fs.readFileSync('THIRD-PARTY-NOTICES.md', 'utf8');
  const titleTableHeadsAndMarkup = /^# .*|^\|.*\n\| *-.*|\]\(#.*?\)|^```.*/gm;
  const words = (text) => text.match(/[\p{L}\d©]+/gu);
  const shown = parseNotices(markdown).flatMap(({ text, details }) => [text, details]);
  expect(words(shown.join(' '))).toEqual(words(markdown.replace(titleTableHeadsAndMarkup, ' ')));
});
