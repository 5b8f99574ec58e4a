// The page's entry point. It starts the worker, whose code the page carries as text, and relays to it.
import { wrap } from 'comlink';

import { answer } from './answer';
import { listenToApp, tellApp } from './appLink';
import { UndecodableError } from './decodeCut';
import { nudgeCollector } from './nudgeCollector';
import type { EngineWorker } from './worker';

function report(error: unknown): void {
  const detail = error instanceof Error ? error.message : String(error);
  if (error instanceof UndecodableError) tellApp({ type: 'refused', cause: detail });
  else tellApp({ type: 'failed', cause: `The recogniser failed: ${detail}` });
}

const workerCode = document.getElementById('worker')?.textContent ?? '';
const thread = new Worker(URL.createObjectURL(new Blob([workerCode], { type: 'text/javascript' })));
thread.onerror = ({ message }) => report(message ?? 'its worker could not start.');
const worker = wrap<EngineWorker>(thread);

listenToApp((request) => {
  // The page has a heap of its own, which fills with the text of each take.
  void answer(worker, request)
    .then((value) => tellApp({ type: 'answer', value }), report)
    .finally(nudgeCollector);
});
tellApp({ type: 'loaded' });
