import { useEffect, type ReactElement } from 'react';

import { announceOnIos } from './announceOnIos';
import { Words } from './Words';

/** An error beside the control that caused it, read out as it appears. */
export function ErrorText({ children }: { children: string }): ReactElement {
  useEffect(() => announceOnIos(children), [children]);
  return (
    <Words type="supporting" colour="red" role="alert" aria-live="polite">
      {children}
    </Words>
  );
}
