import { mendOcr } from '../../../../features/wording/ocr';
import type { Sql } from '../../connection';

/** Mends the lines that were imported before subtitles were mended as they are read. */
export async function mendImportedLines(sql: Sql): Promise<void> {
  const lines = await sql.getAllAsync<{ id: string; textEn: string }>(
    'SELECT id, textEn FROM lines WHERE startMs IS NOT NULL',
    [],
  );
  const changes = lines.flatMap(({ id, textEn }) => {
    const mended = mendOcr(textEn);
    return mended === textEn ? [] : [[id, mended]];
  });
  await sql.runAsync('UPDATE lines SET textEn = value FROM json_each(?) WHERE lines.id = key', [
    JSON.stringify(Object.fromEntries(changes)),
  ]);
}
