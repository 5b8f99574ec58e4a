import { findChromium } from './browser';

// Says what to install before the long part of the tests, and without a stack trace.
try {
  findChromium();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
