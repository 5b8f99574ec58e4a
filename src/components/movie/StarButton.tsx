import type { ReactElement } from 'react';

import { useLibraryChanges } from '../../context/libraryChanges';
import { useToast } from '../../context/toast';
import type { Line } from '../../types/library';
import { IconButton } from '../controls';

/** Stars or unstars a line, which starts or ends its reviews. */
export function StarButton({ line }: { line: Line }): ReactElement {
  const changes = useLibraryChanges();
  const toast = useToast();
  return (
    <IconButton
      icon={line.starred ? 'star' : 'star-outline'}
      colour={line.starred ? 'amberMark' : 'supporting'}
      label={`${line.starred ? 'Unstar' : 'Star'} line ${line.index + 1}`}
      onPress={() => void changes.setStarred(line, !line.starred).catch(toast.fail)}
    />
  );
}
