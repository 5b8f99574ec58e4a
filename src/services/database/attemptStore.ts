import type { Attempt, AttemptDetail, TakeEnding } from '../../types/library';
import type { StressPoint, StressResult, TakeResult, WordResult } from '../../types/scoring';
import type { Connection } from './connection';

interface NewAttempt extends Pick<Attempt, 'id' | 'lineId' | 'audioPath' | 'durationMs' | 'createdAt'> {
  /** What was practised, when that was less or more than the line. */
  part?: string | null;
  ending?: TakeEnding | null;
}

export interface AttemptStore {
  /** Stores a take as yet unscored, so that it outlives any failure. Adding it again replaces its recording. */
  add(take: NewAttempt): Promise<void>;
  /** Only the first result counts: a saved score never changes. A part's is never the line's best. */
  saveResult(id: string, result: TakeResult): Promise<void>;
  /** The attempts at the whole line, or else at this part, newest first. */
  list(lineId: string, part?: string | null): Promise<Attempt[]>;
  find(id: string): Promise<AttemptDetail | null>;
  /** Unlinks every recording, which leaves its file loose. Scores stay. */
  forgetAudio(): Promise<void>;
}

interface StressColumns {
  stressSource: StressResult['source'];
  stressMatch: number | null;
  delivery: string | null;
}
type WordRow = Omit<WordResult, 'window' | 'finding'> & {
  startMs: number | null;
  endMs: number | null;
  finding: string | null;
};

const COLUMNS = 'id, lineId, audioPath, durationMs, overall, unscoredReason, transcript, createdAt';

const fromJson = <Value>(json: string | null): Value | null => JSON.parse(json ?? 'null');

const toWordResult = ({ startMs, endMs, finding, ...word }: WordRow): WordResult => ({
  ...word,
  finding: fromJson(finding),
  window: startMs === null || endMs === null ? null : { startMs, endMs },
});

/** Attempts, with their word results and stress points. */
export function createAttemptStore(connection: Connection): AttemptStore {
  return {
    add: ({ id, lineId, audioPath, durationMs, createdAt, part = null, ending = null }) =>
      connection.run(
        `INSERT INTO attempts (${COLUMNS}, part, ending) VALUES (?, ?, ?, ?, NULL, 'unavailable', '', ?, ?, ?)
         ON CONFLICT (id) DO UPDATE
         SET audioPath = excluded.audioPath, durationMs = excluded.durationMs, ending = excluded.ending`,
        id,
        lineId,
        audioPath,
        durationMs,
        createdAt,
        part,
        ending,
      ),

    saveResult: (id, result) =>
      connection.transaction(async (sql) => {
        const score = result.outcome === 'scored' ? result : null;
        const [attempt] = await sql.getAllAsync<{ lineId: string; part: string | null }>(
          `UPDATE attempts
           SET overall = ?, unscoredReason = ?, transcript = ?, stressSource = ?, stressMatch = ?, delivery = ?
           WHERE id = ? AND unscoredReason = 'unavailable' RETURNING lineId, part`,
          [
            score?.overall ?? null,
            score ? null : result.outcome,
            result.outcome === 'no-speech' ? '' : result.transcript,
            score?.stress.source ?? null,
            score?.stress.match ?? null,
            score && JSON.stringify(score.delivery),
            id,
          ],
        );
        if (!attempt || !score) return;
        await sql.runAsync(
          `INSERT INTO wordResults
           SELECT ?, key, value ->> 'expected', value ->> 'heard', value ->> 'status', value ->> 'confidence',
             value ->> '$.window.startMs', value ->> '$.window.endMs', value ->> 'finding'
           FROM json_each(?)`,
          [id, JSON.stringify(score.words)],
        );
        await sql.runAsync(
          `INSERT INTO stressPoints SELECT ?, key, value ->> 'expected', value ->> 'user' FROM json_each(?)`,
          [id, JSON.stringify(score.stress.points)],
        );
        if (attempt.part !== null) return;
        await sql.runAsync('UPDATE lines SET bestScore = max(ifnull(bestScore, 0), ?) WHERE id = ?', [
          score.overall,
          attempt.lineId,
        ]);
      }),

    list: (lineId, part = null) =>
      connection.all<Attempt>(
        `SELECT ${COLUMNS} FROM attempts WHERE lineId = ? AND part IS ? ORDER BY createdAt DESC, rowid DESC`,
        lineId,
        part,
      ),

    async find(id) {
      const row = await connection.first<Omit<AttemptDetail, 'score'> & StressColumns>(
        `SELECT ${COLUMNS}, ending, stressSource, stressMatch, delivery FROM attempts WHERE id = ?`,
        id,
      );
      if (!row) return null;
      const { stressSource: source, stressMatch: match, delivery, ...attempt } = row;
      if (attempt.overall === null) return { ...attempt, score: null };
      const words = await connection.all<WordRow>(
        `SELECT expected, heard, status, confidence, startMs, endMs, finding
         FROM wordResults WHERE attemptId = ? ORDER BY position`,
        id,
      );
      const points = await connection.all<StressPoint>(
        'SELECT expected, user FROM stressPoints WHERE attemptId = ? ORDER BY position',
        id,
      );
      const stress = { source, match, points };
      return {
        ...attempt,
        score: {
          overall: attempt.overall,
          words: words.map(toWordResult),
          stress,
          delivery: fromJson(delivery),
        },
      };
    },

    forgetAudio: () => connection.run('UPDATE attempts SET audioPath = NULL'),
  };
}
