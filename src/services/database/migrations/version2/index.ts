import type { Sql } from '../../connection';
import { RESULTS } from './results';
import { REVIEW } from './review';
import { SUBTITLE_COPIES } from './subtitleCopies';
import { TARGETS } from './targets';
import { mendImportedLines } from './text';
import { TIMING } from './timing';

/** Takes a library from the first release's format to the second's. */
export async function toVersion2(sql: Sql): Promise<void> {
  await sql.execAsync([RESULTS, TARGETS, TIMING, REVIEW, SUBTITLE_COPIES].join('\n'));
  await mendImportedLines(sql);
}
