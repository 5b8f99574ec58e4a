/** The first release's schema. */
export const VERSION_1 = `CREATE TABLE movies (
     id TEXT PRIMARY KEY NOT NULL,
     title TEXT NOT NULL,
     videoPath TEXT,
     videoFormat TEXT,
     durationMs INTEGER,
     audioTrack INTEGER,
     subtitleFormat TEXT NOT NULL,
     subtitleOffsetMs INTEGER NOT NULL,
     isSample INTEGER NOT NULL,
     hasKorean INTEGER NOT NULL,
     lineCount INTEGER NOT NULL,
     createdAt TEXT NOT NULL
   );
   CREATE TABLE lines (
     id TEXT PRIMARY KEY NOT NULL,
     movieId TEXT NOT NULL REFERENCES movies ON DELETE CASCADE,
     position INTEGER NOT NULL,
     startMs INTEGER,
     endMs INTEGER,
     textEn TEXT NOT NULL,
     textKo TEXT,
     bestScore INTEGER,
     UNIQUE (movieId, position)
   );
   CREATE TABLE attempts (
     id TEXT PRIMARY KEY NOT NULL,
     lineId TEXT NOT NULL REFERENCES lines ON DELETE CASCADE,
     audioPath TEXT,
     durationMs INTEGER NOT NULL,
     overall INTEGER,
     unscoredReason TEXT,
     transcript TEXT NOT NULL,
     stressSource TEXT,
     stressMatch INTEGER,
     flatVoice INTEGER,
     createdAt TEXT NOT NULL
   );
   CREATE INDEX attemptsByLine ON attempts (lineId, createdAt);
   CREATE TABLE wordResults (
     attemptId TEXT NOT NULL REFERENCES attempts ON DELETE CASCADE,
     position INTEGER NOT NULL,
     expected TEXT,
     heard TEXT,
     status TEXT NOT NULL,
     confidence REAL NOT NULL,
     startMs INTEGER,
     endMs INTEGER,
     hint TEXT,
     PRIMARY KEY (attemptId, position)
   ) WITHOUT ROWID;
   CREATE TABLE stressPoints (
     attemptId TEXT NOT NULL REFERENCES attempts ON DELETE CASCADE,
     position INTEGER NOT NULL,
     expected INTEGER NOT NULL,
     user INTEGER,
     PRIMARY KEY (attemptId, position)
   ) WITHOUT ROWID;
   CREATE TABLE reviews (
     lineId TEXT PRIMARY KEY NOT NULL REFERENCES lines ON DELETE CASCADE,
     stage INTEGER NOT NULL,
     nextDue TEXT NOT NULL,
     lastReviewed TEXT
   ) WITHOUT ROWID;
   CREATE INDEX reviewsByDay ON reviews (nextDue);
   CREATE TABLE playerSettings (
     movieId TEXT PRIMARY KEY NOT NULL REFERENCES movies ON DELETE CASCADE,
     scope TEXT NOT NULL,
     perLineRepeats INTEGER NOT NULL,
     listRepeats INTEGER NOT NULL
   ) WITHOUT ROWID;
   CREATE TABLE actorReadings (
     lineId TEXT PRIMARY KEY NOT NULL REFERENCES lines ON DELETE CASCADE,
     videoPath TEXT NOT NULL,
     subtitleOffsetMs INTEGER NOT NULL,
     words TEXT NOT NULL
   ) WITHOUT ROWID;

   -- OR IGNORE passes over a path that is null.
   CREATE TABLE looseFiles (path TEXT PRIMARY KEY NOT NULL) WITHOUT ROWID;
   CREATE TRIGGER movieAdded AFTER INSERT ON movies BEGIN
     DELETE FROM looseFiles WHERE path IN (new.videoPath, 'subtitles/' || new.id);
   END;
   CREATE TRIGGER videoReplaced AFTER UPDATE OF videoPath ON movies BEGIN
     INSERT OR IGNORE INTO looseFiles VALUES (old.videoPath);
     DELETE FROM looseFiles WHERE path = new.videoPath;
   END;
   CREATE TRIGGER movieRemoved AFTER DELETE ON movies BEGIN
     INSERT OR IGNORE INTO looseFiles VALUES (old.videoPath), ('subtitles/' || old.id);
   END;
   CREATE TRIGGER attemptAdded AFTER INSERT ON attempts BEGIN
     DELETE FROM looseFiles WHERE path = new.audioPath;
   END;
   CREATE TRIGGER audioForgotten AFTER UPDATE OF audioPath ON attempts WHEN new.audioPath IS NULL BEGIN
     INSERT OR IGNORE INTO looseFiles VALUES (old.audioPath);
   END;
   CREATE TRIGGER attemptRemoved AFTER DELETE ON attempts WHEN old.audioPath IS NOT NULL BEGIN
     INSERT INTO looseFiles VALUES (old.audioPath);
   END;`;
