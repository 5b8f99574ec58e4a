import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import readline from 'node:readline';
import { pathToFileURL } from 'node:url';

import { type EngineRequest, inboxScript, type PageMessage } from '../../src/types/engineMessages';
import { findDescendant } from './processMemory';

const INSTALL_HINT = 'On Debian: apt install gjs gir1.2-webkit2-4.1 xvfb xauth';

/** The engine page, loaded from its file in WebKitGTK. */
export interface WebKitPage {
  /** When the view was told to load the page, by `performance.now()`. */
  openedAt: number;
  webProcess: number;
  ask(request: EngineRequest): Promise<unknown>;
  close(): Promise<void>;
}

/** Opens a page on a virtual screen, and resolves once the page says that it has loaded. */
export async function openInWebKit(file: string): Promise<WebKitPage> {
  const script = path.join(__dirname, 'webView.gjs');
  const host = spawn('xvfb-run', ['--auto-servernum', 'gjs', script, pathToFileURL(file).href], {
    stdio: ['pipe', 'pipe', 'ignore'],
  });
  await once(host, 'spawn').catch(() => {
    throw new Error(`xvfb-run is missing. ${INSTALL_HINT}`);
  });
  const lines = readline.createInterface({ input: host.stdout })[Symbol.asyncIterator]();

  async function nextMessage(): Promise<PageMessage> {
    const line = await lines.next();
    if (line.done) throw new Error(`WebKitGTK closed, or is not installed. ${INSTALL_HINT}`);
    return JSON.parse(line.value);
  }

  await nextMessage();
  const openedAt = performance.now();
  await nextMessage();
  const webProcess = findDescendant(host.pid as number, 'WebKitWebProces');
  if (!webProcess) throw new Error('WebKit’s web process was not found.');

  return {
    openedAt,
    webProcess,
    async ask(request) {
      host.stdin.write(`${inboxScript(JSON.stringify(request))}\n`);
      const message = await nextMessage();
      if (message.type !== 'answer') throw new Error(`The page said ${JSON.stringify(message)}`);
      return message.value;
    },
    async close() {
      host.stdin.end();
      await once(host, 'exit');
    },
  };
}
