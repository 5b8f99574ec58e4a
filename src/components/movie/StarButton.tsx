import type { ReactElement } from 'react';

import { useReviewChanges } from '../../context/reviewChanges';
import { useToast } from '../../context/toast';
import type { Line } from '../../types/library';
import { IconButton } from '../controls';

/** Stars or unstars a line, which starts or ends its reviews. Unstarring can be undone. */
export function StarButton({ line }: { line: Line }): ReactElement {
  const changes = useReviewChanges();
  const toast = useToast();

  async function star(): Promise<void> {
    // An Undo that is still showing would have nothing left to undo.
    toast.close();
    await changes.star(line);
  }

  async function unstar(): Promise<void> {
    const review = await changes.unstar(line);
    if (!review) return;
    const undo = (): void => void changes.restore(line, review).catch(toast.fail);
    toast.say(`Line ${line.index + 1} unstarred.`, { label: 'Undo', onPress: undo });
  }

  return (
    <IconButton
      repeatable
      icon={line.starred ? 'star' : 'star-outline'}
      colour={line.starred ? 'amberMark' : 'supporting'}
      label={`${line.starred ? 'Unstar' : 'Star'} line ${line.index + 1}`}
      onPress={() => void (line.starred ? unstar() : star()).catch(toast.fail)}
    />
  );
}
