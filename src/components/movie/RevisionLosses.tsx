import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { countOf } from '../../features/format';
import type { Losses } from '../../services/library';
import { Words } from '../basics';
import { Confirmation } from '../layout';

const MOST_SHOWN = 3;

interface RevisionLossesProps extends Losses {
  action: string;
  onConfirm: () => Promise<unknown>;
  onCancel: () => void;
}

/** A sheet's content that asks before new lines drop something that the learner made. */
export function RevisionLosses({ lines, offsetMs, ...confirmation }: RevisionLossesProps): ReactElement {
  const progress = lines.length === 1 ? 'its star' : 'their stars';
  const consequences = compact([
    offsetMs !== 0 &&
      `These subtitles have other times, so your ${Math.abs(offsetMs) / 1000} s shift of all lines will be reset.`,
    lines.length > 0 &&
      `${countOf(lines.length, 'line')} that you have starred, recorded or retimed will be removed, with ${progress}, scores and recordings.`,
  ]);
  return (
    <Confirmation consequence={consequences.join(' ')} {...confirmation}>
      {lines.slice(0, MOST_SHOWN).map(({ id, textEn }) => (
        <Words key={id} type="strong" numberOfLines={2}>
          “{textEn}”
        </Words>
      ))}
      {lines.length > MOST_SHOWN && <Words colour="supporting">and {lines.length - MOST_SHOWN} more</Words>}
    </Confirmation>
  );
}
