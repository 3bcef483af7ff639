export const sync = `
-- Stepping a business's counter is the lock that every write takes first.
CREATE TABLE counters (
  "businessId" uuid PRIMARY KEY,
  version bigint NOT NULL DEFAULT 1,
  "lastInvoiceNumber" integer NOT NULL DEFAULT 0,
  -- Both are random, so that a restored database cannot come to repeat a later value.
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  "setupStamp" uuid NOT NULL DEFAULT gen_random_uuid()
);

-- One row per step of a counter. A practitioner's command also leaves its key and its reply.
CREATE TABLE writes (
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "savedAt" timestamptz NOT NULL,
  tables text[] NOT NULL,
  "rowCount" integer NOT NULL,
  "practitionerId" uuid,
  key text,
  fingerprint text,
  reply json,
  PRIMARY KEY ("businessId", version),
  UNIQUE ("practitionerId", key)
);
CREATE INDEX ON writes ("savedAt") WHERE reply IS NOT NULL;

CREATE TABLE tombstones (
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "table" text NOT NULL,
  id uuid NOT NULL,
  "row" jsonb NOT NULL,
  "removedBy" uuid REFERENCES practitioners,
  "removedAt" timestamptz NOT NULL,
  PRIMARY KEY ("businessId", version, "table", id)
);
`;
