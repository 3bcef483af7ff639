export const practice = `
CREATE TABLE clients (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL REFERENCES businesses,
  version bigint NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  email text,
  notes text,
  status text NOT NULL,
  "createdAt" timestamptz NOT NULL,
  "createdBy" uuid REFERENCES practitioners
);
CREATE INDEX ON clients ("businessId", version);
CREATE INDEX ON clients ("createdBy");
CREATE INDEX ON clients (email);

-- What all spellings of a phone number have in common.
CREATE FUNCTION phone_ending(phone text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN right(regexp_replace(phone, '[^0-9]', '', 'g'), 5);
CREATE INDEX ON clients (phone_ending(phone));

CREATE TABLE "specialPrices" (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "clientId" uuid NOT NULL REFERENCES clients,
  "serviceId" uuid NOT NULL REFERENCES services,
  amount bigint NOT NULL CHECK (amount >= 0),
  "endDate" date,
  UNIQUE ("clientId", "serviceId")
);
CREATE INDEX ON "specialPrices" ("businessId", version);

CREATE TABLE packages (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "clientId" uuid NOT NULL REFERENCES clients,
  "serviceId" uuid NOT NULL REFERENCES services,
  "totalSessions" integer NOT NULL,
  "usedSessions" integer NOT NULL,
  "expiresAt" date,
  CONSTRAINT used_within_total CHECK ("usedSessions" BETWEEN 0 AND "totalSessions")
);
CREATE INDEX ON packages ("businessId", version);
CREATE INDEX ON packages ("clientId");

CREATE TABLE attendance (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid NOT NULL REFERENCES branches,
  "clientId" uuid NOT NULL REFERENCES clients,
  attended integer NOT NULL,
  missed integer NOT NULL,
  fees jsonb NOT NULL
);
CREATE INDEX ON attendance ("businessId", version);
CREATE INDEX ON attendance ("clientId");
CREATE INDEX ON attendance ("practitionerId", "clientId");

CREATE TABLE "workingHours" (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid NOT NULL REFERENCES branches,
  weekday integer NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start text NOT NULL,
  "end" text NOT NULL
);
CREATE INDEX ON "workingHours" ("businessId", version);
CREATE INDEX ON "workingHours" ("practitionerId");

CREATE TABLE leaves (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid REFERENCES branches,
  "from" date NOT NULL,
  "to" date NOT NULL CHECK ("to" >= "from"),
  reason text NOT NULL
);
CREATE INDEX ON leaves ("businessId", version);
CREATE INDEX ON leaves ("practitionerId", "to");

CREATE TABLE "slotOverrides" (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid NOT NULL REFERENCES branches,
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL CHECK ("end" > start),
  kind text NOT NULL,
  label text,
  "seriesId" uuid NOT NULL,
  repeat jsonb
);
CREATE INDEX ON "slotOverrides" ("businessId", version);
CREATE INDEX ON "slotOverrides" ("practitionerId", "end", start);
CREATE INDEX ON "slotOverrides" ("seriesId");

CREATE TABLE invoices (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid NOT NULL REFERENCES branches,
  "clientId" uuid NOT NULL REFERENCES clients,
  "appointmentIds" uuid[] NOT NULL,
  lines jsonb NOT NULL,
  number text NOT NULL,
  total bigint NOT NULL,
  paid bigint NOT NULL,
  status text NOT NULL,
  "issuedAt" timestamptz NOT NULL,
  day date NOT NULL,
  "voidReason" text,
  CONSTRAINT unique_invoice_number UNIQUE (number, "businessId"),
  CONSTRAINT paid_within_total CHECK (paid BETWEEN 0 AND total)
);
CREATE INDEX ON invoices ("businessId", version);
CREATE INDEX ON invoices ("practitionerId", day);
CREATE INDEX ON invoices ("clientId");
CREATE INDEX invoices_owing ON invoices ("practitionerId") WHERE status IN ('unpaid', 'partial');

CREATE TABLE "liveInvoiceLines" (
  "appointmentId" uuid CONSTRAINT one_live_invoice PRIMARY KEY,
  "invoiceId" uuid NOT NULL
);
CREATE FUNCTION keep_live_invoice_lines() RETURNS trigger LANGUAGE plpgsql AS $body$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM "liveInvoiceLines"
    WHERE "appointmentId" = ANY (OLD."appointmentIds") AND "invoiceId" = OLD.id;
  END IF;
  IF NEW.status <> 'void' THEN
    INSERT INTO "liveInvoiceLines" SELECT unnest(NEW."appointmentIds"), NEW.id;
  END IF;
  RETURN NULL;
END $body$;
CREATE TRIGGER issued AFTER INSERT ON invoices
  FOR EACH ROW EXECUTE FUNCTION keep_live_invoice_lines();
CREATE TRIGGER changed AFTER UPDATE ON invoices FOR EACH ROW
  WHEN ('void' IN (OLD.status, NEW.status) OR OLD."appointmentIds" <> NEW."appointmentIds")
  EXECUTE FUNCTION keep_live_invoice_lines();

CREATE TABLE appointments (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid NOT NULL REFERENCES branches,
  "clientId" uuid NOT NULL REFERENCES clients,
  "serviceId" uuid NOT NULL REFERENCES services,
  start timestamptz NOT NULL,
  "end" timestamptz NOT NULL CHECK ("end" > start AND "end" - start <= interval '24 hours'),
  day date NOT NULL,
  price bigint NOT NULL,
  "priceSource" text NOT NULL,
  status text NOT NULL,
  ending text,
  "feeWaived" boolean NOT NULL,
  source text NOT NULL,
  "invoiceId" uuid REFERENCES invoices,
  "packageUseId" uuid REFERENCES packages,
  "packageSession" integer,
  history json NOT NULL,
  "updatedAt" timestamptz NOT NULL,
  CONSTRAINT no_overlap
    EXCLUDE USING gist ("practitionerId" WITH =, tstzrange(start, "end") WITH &&)
    WHERE (status IN ('pending', 'scheduled'))
);
CREATE INDEX ON appointments ("businessId", version);
CREATE INDEX ON appointments ("practitionerId", day);
CREATE INDEX ON appointments ("clientId");
CREATE INDEX ON appointments ("invoiceId");
CREATE INDEX appointments_unsettled ON appointments ("practitionerId")
  WHERE "invoiceId" IS NULL AND status <> 'cancelled' AND NOT "feeWaived";

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  "branchId" uuid NOT NULL REFERENCES branches,
  "clientId" uuid NOT NULL REFERENCES clients,
  "invoiceId" uuid NOT NULL REFERENCES invoices,
  amount bigint NOT NULL CHECK (amount > 0),
  split jsonb NOT NULL,
  method text NOT NULL,
  "paidAt" timestamptz NOT NULL,
  day date NOT NULL,
  "createdBy" uuid NOT NULL REFERENCES practitioners
);
CREATE INDEX ON payments ("businessId", version);
CREATE INDEX ON payments ("practitionerId", day);
CREATE INDEX ON payments ("clientId");
CREATE INDEX ON payments ("invoiceId");

CREATE TABLE notifications (
  id uuid PRIMARY KEY,
  "businessId" uuid NOT NULL,
  version bigint NOT NULL,
  "practitionerId" uuid NOT NULL REFERENCES practitioners,
  kind text NOT NULL,
  "refId" uuid,
  subject text NOT NULL,
  "actorId" uuid REFERENCES practitioners,
  "createdAt" timestamptz NOT NULL,
  "readAt" timestamptz
);
CREATE INDEX ON notifications ("businessId", version);
CREATE INDEX ON notifications ("practitionerId", "createdAt");
`;
