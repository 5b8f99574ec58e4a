export const TIMING = `
  CREATE TABLE timings (
    movieId TEXT PRIMARY KEY NOT NULL REFERENCES movies ON DELETE CASCADE,
    timing TEXT NOT NULL
  );
  DROP TABLE actorReadings;
  CREATE TABLE actorReadings (
    lineId TEXT PRIMARY KEY NOT NULL REFERENCES lines ON DELETE CASCADE,
    source TEXT NOT NULL,
    reading TEXT NOT NULL
  );
  CREATE TRIGGER timingForgotten AFTER UPDATE OF videoPath, subtitleFormat ON movies BEGIN
    DELETE FROM timings WHERE movieId = new.id;
    DELETE FROM actorReadings WHERE lineId IN (SELECT id FROM lines WHERE movieId = new.id);
  END;`;
