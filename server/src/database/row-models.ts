import type { Id, Table, Tables } from '@hourwell/core';
import { DataTypes, type DataType, type Model, type ModelStatic, type Sequelize } from 'sequelize';

const { ARRAY, BIGINT, BOOLEAN, DATE, DATEONLY, INTEGER, JSONB, TEXT, UUID } = DataTypes;

/** Busy rows are made from appointments as they are read. */
export type StoredTable = Exclude<Table, 'busy'>;

/** Every stored row names its business, also where phones have no use for that. */
type Columns<T extends StoredTable> = T extends 'businesses'
  ? Tables[T]
  : Tables[T] & { businessId: Id };

export type RowModels = { [T in StoredTable]: ModelStatic<Model<Columns<T>>> };

const owned = { id: UUID, version: BIGINT, businessId: UUID };
const keyed = { ...owned, key: TEXT, name: TEXT, active: BOOLEAN };
const personal = { ...owned, practitionerId: UUID };
const placed = { ...personal, branchId: UUID };
const timed = { ...placed, start: DATE, end: DATE };
const priced = { ...owned, clientId: UUID, serviceId: UUID };

/** Tables and columns carry the names of core's rows, and the compiler holds the two together. */
const columnTypes: { [T in StoredTable]: Record<keyof Columns<T>, DataType> } = {
  businesses: {
    id: UUID,
    version: BIGINT,
    key: TEXT,
    name: TEXT,
    currency: TEXT,
    bufferMinutes: INTEGER,
    canAddPayment: BOOLEAN,
    canDeletePayment: BOOLEAN,
    cancellationHours: INTEGER,
    weekStartsOn: INTEGER,
    invoiceDetails: JSONB,
  },
  branches: { ...keyed, timezone: TEXT },
  services: { ...keyed, durationMin: INTEGER, price: BIGINT },
  practitioners: {
    ...keyed,
    email: TEXT,
    role: TEXT,
    branchIds: ARRAY(UUID),
    retiredBranchIds: ARRAY(UUID),
    biometricEnabled: BOOLEAN,
    summaryTime: TEXT,
    courseReminder: TEXT,
    notifyRequests: BOOLEAN,
    notifyEvents: BOOLEAN,
  },
  trainings: { ...personal, title: TEXT, approval: TEXT },
  badges: { ...personal, name: TEXT, iconKey: TEXT },
  clients: {
    ...owned,
    name: TEXT,
    phone: TEXT,
    email: TEXT,
    notes: TEXT,
    status: TEXT,
    createdAt: DATE,
    createdBy: UUID,
  },
  specialPrices: { ...priced, amount: BIGINT, endDate: DATEONLY },
  packages: { ...priced, totalSessions: INTEGER, usedSessions: INTEGER, expiresAt: DATEONLY },
  attendance: { ...placed, clientId: UUID, attended: INTEGER, missed: INTEGER, fees: JSONB },
  workingHours: { ...placed, weekday: INTEGER, start: TEXT, end: TEXT },
  leaves: { ...placed, from: DATEONLY, to: DATEONLY, reason: TEXT },
  slotOverrides: { ...timed, kind: TEXT, label: TEXT, seriesId: UUID, repeat: JSONB },
  invoices: {
    ...placed,
    clientId: UUID,
    appointmentIds: ARRAY(UUID),
    lines: JSONB,
    number: TEXT,
    total: BIGINT,
    paid: BIGINT,
    status: TEXT,
    issuedAt: DATE,
    day: DATEONLY,
    voidReason: TEXT,
  },
  appointments: {
    ...timed,
    clientId: UUID,
    serviceId: UUID,
    day: DATEONLY,
    price: BIGINT,
    priceSource: TEXT,
    status: TEXT,
    ending: TEXT,
    feeWaived: BOOLEAN,
    source: TEXT,
    invoiceId: UUID,
    packageUseId: UUID,
    packageSession: INTEGER,
    history: DataTypes.JSON,
    updatedAt: DATE,
  },
  payments: {
    ...placed,
    clientId: UUID,
    invoiceId: UUID,
    amount: BIGINT,
    split: JSONB,
    method: TEXT,
    paidAt: DATE,
    day: DATEONLY,
    createdBy: UUID,
  },
  notifications: {
    ...personal,
    kind: TEXT,
    refId: UUID,
    subject: TEXT,
    actorId: UUID,
    createdAt: DATE,
    readAt: DATE,
  },
};

/** Works something out once for each stored table. */
export function perTable<Value>(
  make: (table: StoredTable, columns: Record<string, DataType>) => Value,
): Record<StoredTable, Value> {
  const entries = Object.entries(columnTypes).map(([table, columns]) => [
    table,
    make(table as StoredTable, columns),
  ]);
  return Object.fromEntries(entries) as Record<StoredTable, Value>;
}

export function defineRowModels(sequelize: Sequelize): RowModels {
  return perTable<ModelStatic<Model>>((table, columns) =>
    sequelize.define(table, { ...columns, id: { type: UUID, primaryKey: true } }),
  );
}

/** The quoted name of the column that says whose a row is. */
export function businessColumnOf(table: StoredTable): string {
  return table === 'businesses' ? 'id' : '"businessId"';
}
