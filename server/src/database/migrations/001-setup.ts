export const setup = `
CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  version bigint NOT NULL,
  key text NOT NULL UNIQUE,
  name text NOT NULL,
  currency text NOT NULL,
  "bufferMinutes" integer NOT NULL,
  "canAddPayment" boolean NOT NULL,
  "canDeletePayment" boolean NOT NULL,
  "cancellationHours" integer NOT NULL,
  "weekStartsOn" integer NOT NULL,
  "invoiceDetails" jsonb NOT NULL
);

CREATE TABLE branches (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL REFERENCES businesses,
  version bigint NOT NULL,
  key text NOT NULL,
  name text NOT NULL,
  active boolean NOT NULL,
  timezone text NOT NULL
);
CREATE INDEX ON branches ("businessId", version);

CREATE TABLE services (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL REFERENCES businesses,
  version bigint NOT NULL,
  key text NOT NULL,
  name text NOT NULL,
  active boolean NOT NULL,
  "durationMin" integer NOT NULL CHECK ("durationMin" > 0 AND "durationMin" % 30 = 0),
  price bigint NOT NULL CHECK (price >= 0)
);
CREATE INDEX ON services ("businessId", version);

CREATE TABLE practitioners (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL REFERENCES businesses,
  version bigint NOT NULL,
  key text NOT NULL,
  name text NOT NULL,
  active boolean NOT NULL,
  email text NOT NULL,
  role text NOT NULL,
  "branchIds" uuid[] NOT NULL,
  "retiredBranchIds" uuid[] NOT NULL,
  "biometricEnabled" boolean NOT NULL,
  "summaryTime" text NOT NULL,
  "courseReminder" text NOT NULL,
  "notifyRequests" boolean NOT NULL,
  "notifyEvents" boolean NOT NULL,
  -- Deferrable, so that one statement can let two people trade addresses.
  CONSTRAINT one_account_per_email EXCLUDE (email WITH =) WHERE (active) DEFERRABLE
);
CREATE INDEX ON practitioners ("businessId", version);

CREATE TABLE trainings (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  title text NOT NULL,
  approval text NOT NULL
);
CREATE INDEX ON trainings ("businessId", version);
CREATE INDEX ON trainings ("practitionerId");

CREATE TABLE badges (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  name text NOT NULL,
  "iconKey" text NOT NULL
);
CREATE INDEX ON badges ("businessId", version);
CREATE INDEX ON badges ("practitionerId");
`;
