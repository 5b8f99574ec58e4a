import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { EnginePage } from './EnginePage';

/** Runs one engine page in a hidden frame. */
export function PageFrame({ page }: { page: EnginePage }): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useLayoutEffect(() => {
    const onMessage = ({ source, origin, data }: MessageEvent<string>): void => {
      if (source === frame.current?.contentWindow && origin === location.origin) page.receive(data);
    };
    page.connect((json) => frame.current?.contentWindow?.postMessage(json, location.origin));
    window.addEventListener('message', onMessage);
    return () => window.removeEventListener('message', onMessage);
  }, [page]);

  // A frame reports no error for a page that is missing; it loads the server's or the browser's page instead.
  const onLoad = (): void => {
    if (!frame.current?.contentDocument?.getElementById('worker')) page.fail('The recogniser did not load.');
  };

  return <iframe ref={frame} src={page.url} title="Recogniser" onLoad={onLoad} hidden />;
}
