import { randomUUID } from 'node:crypto';

import { prepareDatabase } from '../..';
import { openSqlJs } from '../../../../../tests/fakes/sqlJsDatabase';
import { VERSION_1 } from '../version1';

test('OCR faults that version 1 stored are mended, and typed lines are left as typed', async () => {
  const sql = await openSqlJs();
  await sql.execAsync(`${VERSION_1} PRAGMA user_version = 1;
    INSERT INTO movies VALUES ('m', 'Film', NULL, NULL, NULL, NULL, 'srt', 0, 0, 0, 3, '2027-01-01');
    INSERT INTO lines VALUES
      ('a', 'm', 0, 0, 1, 'lt wiII be aIright.', NULL, 60),
      ('b', 'm', 1, 1, 2, 'Ask McIntosh.', NULL, NULL),
      ('c', 'm', 2, NULL, NULL, 'r and l', NULL, NULL);
    INSERT INTO reviews VALUES ('a', 2, '2027-01-06', NULL);`);

  const { lines } = await prepareDatabase(sql, randomUUID);
  expect(await lines.list('m')).toMatchObject([
    { textEn: 'It will be alright.', bestScore: 60, starred: true },
    { textEn: 'Ask McIntosh.' },
    { textEn: 'r and l' },
  ]);
});
