import type { ReactElement } from 'react';

import { Words } from '../../../../components/basics';

/** What to do with a line that has no result yet. */
export function LineHint({ speakable, hidden }: { speakable: boolean; hidden: boolean }): ReactElement {
  const invitation = hidden
    ? 'Say it by ear, or tap a word to peek.'
    : 'Lean on the words with a large dot.\nTap a word to hear it or practise it.';
  return (
    <Words type="supporting" colour="supporting" centred>
      {speakable ? invitation : 'There is nothing to say in this line'}
    </Words>
  );
}
