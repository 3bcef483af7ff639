export const access = `
CREATE TABLE passwords (
  "practitionerId" uuid PRIMARY KEY REFERENCES practitioners,
  hash text NOT NULL
);

CREATE TABLE codes (
  "practitionerId" uuid PRIMARY KEY REFERENCES practitioners,
  hash text NOT NULL,
  "expiresAt" timestamptz NOT NULL,
  tries integer NOT NULL
);

CREATE TABLE sessions (
  "tokenHash" text PRIMARY KEY,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "businessId" uuid NOT NULL REFERENCES businesses,
  "startedAt" timestamptz NOT NULL,
  "usedAt" timestamptz NOT NULL
);
CREATE INDEX ON sessions ("practitionerId");

CREATE TABLE attempts (
  subject text PRIMARY KEY,
  count integer NOT NULL,
  "resetsAt" timestamptz NOT NULL
);

CREATE TABLE "platformKeys" (
  "businessId" uuid PRIMARY KEY REFERENCES businesses,
  "keyHash" text NOT NULL UNIQUE
);

CREATE TABLE "clientKeys" (
  "businessId" uuid NOT NULL REFERENCES businesses,
  key text NOT NULL,
  "clientId" uuid NOT NULL REFERENCES clients DEFERRABLE INITIALLY DEFERRED,
  PRIMARY KEY ("businessId", key)
);
`;
