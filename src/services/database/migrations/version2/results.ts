export const RESULTS = `
  ALTER TABLE wordResults RENAME COLUMN hint TO finding;
  UPDATE wordResults SET finding = json_object('kind', 'worded', 'hint', finding) WHERE finding IS NOT NULL;
  ALTER TABLE attempts ADD COLUMN delivery TEXT;`;
