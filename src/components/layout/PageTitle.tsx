import type { ReactElement } from 'react';

import { Words } from '../basics';

/** The large title that opens a tab. */
export function PageTitle({ children }: { children: string }): ReactElement {
  return (
    <Words type="pageTitle" role="heading">
      {children}
    </Words>
  );
}
