import type { Changes, Id } from '@hourwell/core';
import {
  DataTypes,
  type DataType,
  type Model,
  type ModelAttributeColumnOptions,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';

const { DATE, INTEGER, TEXT, UUID } = DataTypes;

type ModelOf<Fields extends object> = ModelStatic<Model<Fields> & Fields>;

/** What the server keeps for itself and never sends to a phone. */
export interface ServerModels {
  passwords: ModelOf<{ practitionerId: Id; hash: string }>;
  codes: ModelOf<{ practitionerId: Id; hash: string; expiresAt: Date; tries: number }>;
  sessions: ModelOf<{
    tokenHash: string;
    practitionerId: Id;
    businessId: Id;
    startedAt: Date;
    usedAt: Date;
  }>;
  attempts: ModelOf<{ subject: string; count: number; resetsAt: Date }>;
  platformKeys: ModelOf<{ businessId: Id; keyHash: string }>;
  clientKeys: ModelOf<{ businessId: Id; key: string; clientId: Id }>;
  /** The writes that practitioners' commands made, by their Idempotency-Key. */
  receipts: ModelOf<{
    practitionerId: Id;
    key: string;
    fingerprint: string;
    reply: Changes | null;
    savedAt: Date;
  }>;
}

function primary(type: DataType): ModelAttributeColumnOptions {
  return { type, primaryKey: true };
}

export function defineServerModels(sequelize: Sequelize): ServerModels {
  return {
    passwords: sequelize.define('passwords', { practitionerId: primary(UUID), hash: TEXT }),
    codes: sequelize.define('codes', {
      practitionerId: primary(UUID),
      hash: TEXT,
      expiresAt: DATE,
      tries: INTEGER,
    }),
    sessions: sequelize.define('sessions', {
      tokenHash: primary(TEXT),
      practitionerId: UUID,
      businessId: UUID,
      startedAt: DATE,
      usedAt: DATE,
    }),
    attempts: sequelize.define('attempts', {
      subject: primary(TEXT),
      count: INTEGER,
      resetsAt: DATE,
    }),
    platformKeys: sequelize.define('platformKeys', { businessId: primary(UUID), keyHash: TEXT }),
    clientKeys: sequelize.define('clientKeys', {
      businessId: primary(UUID),
      key: primary(TEXT),
      clientId: UUID,
    }),
    receipts: sequelize.define('writes', {
      practitionerId: primary(UUID),
      key: primary(TEXT),
      fingerprint: TEXT,
      reply: DataTypes.JSON,
      savedAt: DATE,
    }),
  };
}
