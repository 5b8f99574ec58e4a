import type { ReactElement } from 'react';

import { useReviewChanges } from '../../context/reviewChanges';
import { useToast } from '../../context/toast';
import type { Line } from '../../types/library';
import { IconButton } from '../controls';

/** Stars or unstars a line, which starts or ends its reviews. Unstarring can be undone. */
export function StarButton({ line }: { line: Line }): ReactElement {
  const changes = useReviewChanges();
  const toast = useToast();
  const notice = `Line ${line.index + 1} unstarred.`;

  async function toggle(): Promise<void> {
    const review = await changes.toggleStar(line);
    // An Undo that is still showing would have nothing left to undo.
    if (!review) return toast.close(notice);
    const undo = (): void => void changes.restore(line, review).catch(toast.fail);
    toast.say(notice, { label: 'Undo', onPress: undo });
  }

  return (
    <IconButton
      repeatable
      icon={line.starred ? 'star' : 'star-outline'}
      colour={line.starred ? 'amberMark' : 'supporting'}
      label={`${line.starred ? 'Unstar' : 'Star'} line ${line.index + 1}`}
      onPress={() => void toggle().catch(toast.fail)}
    />
  );
}
