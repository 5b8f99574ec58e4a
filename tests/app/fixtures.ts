import { test as base, expect as baseExpect } from '@playwright/test';

import { createDevice, serveApp } from '../harness/launch';
import { learnerAt } from '../harness/learner';
import { steadyMicrophone } from './steadyMicrophone';
import { installSystemVoices } from './systemVoices';

/** Long enough for the engine to start on a busy machine. */
export const expect = baseExpect.configure({ timeout: 30_000 });

/** Every test fails if a request leaves the app's origin, or an error goes uncaught. */
export const test = base.extend({
  deviceOptions: [{}, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await serveApp();
      await provide(server);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** Starts the app, force-quitting it first if it is running. `prepare` gets the context before the page loads. */
  launch: async ({ server, deviceOptions }, provide) => {
    const device = createDevice(deviceOptions);
    const faults = [];
    await provide(async (prepare) => {
      const context = await device.launch();
      context.setDefaultTimeout(30_000);
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (/^(http|ws)/.test(protocol) && origin !== server.origin)
          faults.push(`A request left the app: ${request.url()}`);
      });
      context.on('weberror', (failure) => faults.push(`Uncaught: ${failure.error().message}`));
      await context.addInitScript(installSystemVoices);
      await steadyMicrophone(context, device);
      await prepare?.(context);
      const [page] = context.pages();
      await page.goto(server.origin);
      return learnerAt(page, device);
    });
    await device.dispose();
    expect(faults).toEqual([]);
  },

  app: async ({ launch }, provide) => provide(await launch()),
});
