export const TARGETS = `
  ALTER TABLE attempts ADD COLUMN part TEXT;
  ALTER TABLE attempts ADD COLUMN ending TEXT;
  CREATE TRIGGER audioReplaced AFTER UPDATE OF audioPath ON attempts WHEN new.audioPath <> old.audioPath BEGIN
    INSERT INTO looseFiles VALUES (old.audioPath);
    DELETE FROM looseFiles WHERE path = new.audioPath;
  END;`;
