/** `subtitlePath` is null until a movie's first copy, which is named by its id, is replaced. */
export const SUBTITLE_COPIES = `
  ALTER TABLE movies ADD COLUMN subtitlePath TEXT;
  CREATE TRIGGER subtitlesReplaced AFTER UPDATE OF subtitlePath ON movies BEGIN
    INSERT OR IGNORE INTO looseFiles VALUES (ifnull(old.subtitlePath, 'subtitles/' || old.id));
    DELETE FROM looseFiles WHERE path = new.subtitlePath;
  END;
  CREATE TRIGGER subtitlesRemoved AFTER DELETE ON movies BEGIN
    INSERT OR IGNORE INTO looseFiles VALUES (old.subtitlePath);
  END;`;
