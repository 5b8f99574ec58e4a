// Runs the shipped engine page over file:// in WebKitGTK, the nearest thing to an iPhone's web view on Linux.
// Usage: npm run -s bench:webkit [-- TAKES.jsonl]. Without a file it uses the spoken test fixtures.
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { median, range } from 'es-toolkit';

import { SAMPLE_RATE } from '../../src/constants/audio';
import { runCommand } from '../lib/command';
import { ENGINE_PAGE } from '../lib/modelFiles';
import {
  FILE_URLS,
  rounded,
  scoreInNode,
  scoreRequest,
  speechTakes,
  type StoredTake,
} from '../lib/pageTakes';
import { decodeAudio, readRows } from '../lib/takes';
import { openInWebKit, type WebKitPage } from './openInWebKit';
import { type MemoryWatch, watchMemory } from './processMemory';

const STARTS = 5;
const TAKES = 200;
/** The first takes are held against Node's results, and the memory after them is the baseline for growth. */
const FIRST_TAKES = 20;
const LONGEST_TAKE_SAMPLES = 30 * SAMPLE_RATE;

function readTakes(file: string): StoredTake[] {
  return readRows<{ audio: string; text: string }>(file)
    .slice(0, TAKES)
    .map(({ audio, text }) => {
      const samples = decodeAudio(path.resolve(path.dirname(file), audio));
      return {
        samples: Int16Array.from(samples, (it) => Math.max(-1, Math.min(1, it)) * (2 ** 15 - 1)),
        text,
      };
    });
}

/** As many takes, end to end, as the app would record at once. */
function longestTake(takes: StoredTake[]): StoredTake {
  const samples = new Int16Array(LONGEST_TAKE_SAMPLES);
  const texts = [];
  let end = 0;
  for (const take of takes) {
    if (end + take.samples.length > samples.length) break;
    samples.set(take.samples, end);
    end += take.samples.length;
    texts.push(take.text);
  }
  return { samples, text: texts.join(' ') };
}

async function withEngine<Result>(
  measure: (page: WebKitPage, memory: MemoryWatch) => Promise<Result>,
): Promise<Result> {
  const page = await openInWebKit(ENGINE_PAGE);
  const memory = watchMemory(page.webProcess);
  try {
    await page.ask({ type: 'start', fileUrls: FILE_URLS });
    return await measure(page, memory);
  } finally {
    memory.stop();
    await page.close();
  }
}

async function main(file?: string): Promise<void> {
  const distinct = file ? readTakes(file) : speechTakes();
  const takes = range(TAKES).map((at) => distinct[at % distinct.length]);
  const expected = await scoreInNode(takes.slice(0, FIRST_TAKES));

  const startTimes = [];
  for (let start = 0; start < STARTS; start++) {
    startTimes.push(await withEngine(async (page) => performance.now() - page.openedAt));
  }

  const figures = await withEngine(async (page, memory) => {
    const runs: { result: unknown; ms: number; megabytes: number }[] = [];
    for (const take of takes) {
      const began = performance.now();
      const result = await page.ask(scoreRequest(take));
      runs.push({ result, ms: performance.now() - began, megabytes: memory.now() });
    }
    const memoryAfter = (count: number): number =>
      median(runs.slice(count - 5, count).map((run) => run.megabytes));
    const peakMb = memory.peak();
    await page.ask(scoreRequest(longestTake(takes)));

    return {
      takeMs: median(runs.map((run) => run.ms)),
      comparedWithNode: expected.length,
      sameAsNode: expected.filter((it, at) => isDeepStrictEqual(rounded(it), rounded(runs[at].result)))
        .length,
      steadyMb: memoryAfter(TAKES),
      growthMb: memoryAfter(TAKES) - memoryAfter(FIRST_TAKES),
      peakMb,
      peakWithLongestTakeMb: memory.peak(),
    };
  });

  const wholeNumbers = (_: string, value: unknown): unknown =>
    typeof value === 'number' ? Math.round(value) : value;
  console.log(JSON.stringify({ startMs: median(startTimes), ...figures }, wholeNumbers));
}

runCommand(main);
