import { defineConfig } from '@playwright/test';

export default defineConfig({
  reporter: 'list',
  timeout: 120_000,
  // Audio runs in real time, so tests must not compete for the processor.
  workers: 1,
  projects: [
    { name: 'engine', testDir: 'tests/engine' },
    { name: 'phone', testDir: 'tests/phone' },
    { name: 'app', testDir: 'tests/app' },
  ],
});
