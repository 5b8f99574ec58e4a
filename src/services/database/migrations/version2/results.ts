export const RESULTS = `
  ALTER TABLE wordResults RENAME COLUMN hint TO finding;
  UPDATE wordResults SET finding = json_object('kind', 'worded', 'hint', finding) WHERE finding IS NOT NULL;
  ALTER TABLE attempts ADD COLUMN delivery TEXT;
  UPDATE attempts SET delivery = json_object(
    'pace', NULL,
    'tips', json('[{"kind": "flat", "at": null}]'),
    'melody', json((
      SELECT json_group_array(json('{"actor": [], "user": []}')) FROM stressPoints WHERE attemptId = attempts.id
    ))
  ) WHERE flatVoice;
  ALTER TABLE attempts DROP COLUMN flatVoice;`;
