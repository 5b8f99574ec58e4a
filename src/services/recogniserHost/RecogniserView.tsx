import { type ReactElement, useSyncExternalStore } from 'react';

import type { ViewableRecogniserHost } from './createRecogniserHost';
import { PageFrame } from './PageFrame';

/** The engine's unseen web view. Mount it once, at the root; it draws nothing while the engine is unloaded. */
export function RecogniserView({ host }: { host: ViewableRecogniserHost }): ReactElement | null {
  const page = useSyncExternalStore(host.slot.subscribe, host.slot.current);
  return page && <PageFrame key={page.key} page={page} />;
}
