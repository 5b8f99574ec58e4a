import type { ReactElement } from 'react';

import { countOf } from '../../features/format';
import type { Line } from '../../types/library';
import { Words } from '../basics';
import { Confirmation } from '../layout';

const MOST_SHOWN = 3;

interface LostLinesProps {
  lines: Line[];
  action: string;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
}

/** A sheet's content that asks before a change drops lines which the learner has starred or recorded. */
export function LostLines({ lines, ...confirmation }: LostLinesProps): ReactElement {
  const progress = lines.length === 1 ? 'its star' : 'their stars';
  return (
    <Confirmation
      consequence={`${countOf(lines.length, 'line')} that you have starred or recorded will be removed, with ${progress}, scores and recordings.`}
      {...confirmation}
    >
      {lines.slice(0, MOST_SHOWN).map(({ id, textEn }) => (
        <Words key={id} type="strong" numberOfLines={2}>
          “{textEn}”
        </Words>
      ))}
      {lines.length > MOST_SHOWN && <Words colour="supporting">and {lines.length - MOST_SHOWN} more</Words>}
    </Confirmation>
  );
}
