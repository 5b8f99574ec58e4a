export const REVIEW = `
  ALTER TABLE reviews ADD COLUMN stageBefore INTEGER NOT NULL DEFAULT 0;
  UPDATE reviews SET stageBefore = max(stage - 1, 0);`;
