// npm run -s subtitles -- FILE...
// Prints, for each file, the lines that the app would import from it, or why it would refuse it.
import { readFileSync } from 'node:fs';

import { readSubtitles } from '../src/features/subtitles';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s subtitles -- FILE...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    const result = readSubtitles(readFileSync(file));
    console.log(
      JSON.stringify('error' in result ? { file, error: result.error } : { file, lines: result.lines }),
    );
  } catch (error) {
    console.error(`Cannot read ${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
