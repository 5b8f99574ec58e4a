// Expo's UTF-8-only TextDecoder beside Node's Buffer is a mixture that no platform has, and it misleads
// @exodus/bytes. Unit tests get Node's; tests/phone/hermes.spec.ts runs the same code with a phone's globals.
globalThis.TextDecoder = require('node:util').TextDecoder;
