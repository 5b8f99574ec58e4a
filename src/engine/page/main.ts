// The page's entry point. It starts the worker, whose code the page carries as text, and relays to it.
import { wrap } from 'comlink';

import type { EngineRequest } from '../../types/engineMessages';
import { answer } from './answer';
import { listenToApp, tellApp } from './appLink';
import { UndecodableError } from './decodeCut';
import { nudgeCollector } from './nudgeCollector';
import type { EngineWorker } from './worker';

/** A library's own message, such as "ERROR_CODE: 7", tells a learner nothing. */
function causeOf(failed: EngineRequest['type']): string {
  return failed === 'start'
    ? 'The speech model could not be loaded. Reinstall the app if this goes on.'
    : 'The recogniser stopped unexpectedly.';
}

function report(failed: EngineRequest['type'], error: unknown): void {
  if (error instanceof UndecodableError) tellApp({ type: 'refused', cause: error.message });
  else tellApp({ type: 'failed', cause: causeOf(failed), detail: String(error) });
}

const workerCode = document.getElementById('worker')?.textContent ?? '';
const thread = new Worker(URL.createObjectURL(new Blob([workerCode], { type: 'text/javascript' })));
thread.onerror = ({ message }) => report('start', message);
const worker = wrap<EngineWorker>(thread);

listenToApp((request) => {
  if (typeof WebAssembly === 'undefined') {
    return tellApp({
      type: 'failed',
      cause: 'WebAssembly is switched off on this device, as it is in Lockdown Mode.',
    });
  }
  // The page has a heap of its own, which fills with the text of each take.
  void answer(worker, request)
    .then(
      (value) => tellApp({ type: 'answer', value }),
      (error: unknown) => report(request.type, error),
    )
    .finally(nudgeCollector);
});
tellApp({ type: 'loaded' });
