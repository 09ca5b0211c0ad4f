import type {
  Branch,
  BranchPrice,
  Business,
  Member,
  MessageTemplate,
  Service,
} from '@kilau/domain';
import type {Generated, JSONColumnType} from 'kysely';
import type {BookTables} from './bookTables';

// Names are camelCase here and snake_case in SQL. Timestamps are ISO strings.

/** Marks the columns `Keys` as having a default in SQL. */
type WithDefaults<Row, Keys extends keyof Row> = Omit<Row, Keys> & {
  [Key in Keys]: Generated<Row[Key]>;
};

/** A table whose columns are the fields of the domain record `Row`. */
type TenantTable<Row, DefaultedKeys extends keyof Row = never> = WithDefaults<
  Row,
  DefaultedKeys
> & {businessId: string};

export interface Tables extends BookTables {
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    displayName: string;
  };
  sessions: {id: Generated<string>; userId: string; expiresAt: string};
  refreshTokens: {
    tokenHash: string;
    sessionId: string;
    isUsed: Generated<boolean>;
  };
  passwordResets: {userId: string; codeHash: string; expiresAt: string};
  attemptCounters: {keyHash: string; attemptCount: number; expiresAt: string};

  businesses: WithDefaults<
    Business,
    Exclude<keyof Business, 'id' | 'version' | 'name' | 'language'>
  >;
  businessCounters: {
    businessId: string;
    version: Generated<number>;
    deviceCount: Generated<number>;
  };
  branches: TenantTable<Branch, 'id' | 'phone' | 'active'>;
  members: TenantTable<Member, 'id' | 'active'> & {userId: string | null};
  invites: {
    businessId: string;
    code: string;
    branchId: string;
    expiresAt: string;
    usedBy: string | null;
  };
  devices: {businessId: string; installationId: string; deviceCode: string};
  deviceSyncs: {
    businessId: string;
    branchId: string;
    installationId: string;
    memberId: string;
    syncedAt: string;
  };
  services: TenantTable<
    Omit<Service, 'branchPrices'>,
    'id' | 'active' | 'deleted'
  > & {branchPrices: JSONColumnType<BranchPrice[]>};
  messageTemplates: TenantTable<MessageTemplate, 'id'>;
}
