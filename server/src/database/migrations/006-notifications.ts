export const notifications = `
-- When a phone pulled it, or else when its turn for an e-mail came. Phones never see this column.
ALTER TABLE notifications ADD COLUMN "deliveredAt" timestamptz;
CREATE INDEX ON notifications ("createdAt")
  WHERE "deliveredAt" IS NULL AND kind IN ('request', 'appointmentChange');
CREATE INDEX ON notifications ("practitionerId", subject) WHERE kind = 'dailySummary';
`;
