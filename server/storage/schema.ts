import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  customType,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
} from "drizzle-orm/pg-core";
import type { PictureType } from "@/shared/protocol";
import type { RecordType } from "@/shared/records";

/** Text that is compared byte by byte, which is several times quicker than by a language's rules. */
const code = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
const moment = () => timestamp({ withTimezone: true });
const count = () => bigint({ mode: "number" });

/** One row. */
export const serverState = pgTable("server_state", {
  single: boolean().primaryKey().default(true),
  epoch: code().notNull(),
  keyId: code().notNull(),
  restoredAt: moment(),
  /** The PostgreSQL cluster and table that this row was last seen in. Restoring a dump moves it to another. */
  home: code(),
  minVersion: text().notNull().default("0.0.0"),
  maintenance: boolean().notNull().default(false),
  message: text().notNull().default(""),
  premiumContact: text().notNull().default(""),
});

/** In the shape that rate-limiter-flexible reads. Its migration makes it unlogged, so counting never waits for a disk. */
export const rateLimits = pgTable("rate_limits", {
  key: code().primaryKey(),
  points: integer().notNull().default(0),
  expire: count(),
});

export const users = pgTable("users", {
  id: code().primaryKey(),
  emailDigest: code().notNull().unique("users_by_email"),
  sealedEmail: text().notNull(),
});

export const signInCodes = pgTable("sign_in_codes", {
  emailDigest: code().primaryKey(),
  codeDigest: code().notNull(),
  tries: integer().notNull(),
  expiresAt: moment().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: code().primaryKey(),
    userId: code().references(() => users.id, { onDelete: "set null" }),
    salt: text().notNull(),
    tokenHash: code().notNull().unique("sessions_by_token"),
    refreshHash: code().notNull().unique("sessions_by_refresh"),
    previousRefreshHash: code().unique("sessions_by_previous_refresh"),
    tokenExpiresAt: moment().notNull(),
    expiresAt: moment().notNull(),
    /** Ended by an Owner, or with the account. The row stays, so that the phone can be told to wipe. */
    ended: boolean().notNull().default(false),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const businesses = pgTable("businesses", {
  id: code().primaryKey(),
  /** The last stamp given. A writer locks this row until it commits, so stamps become visible in order. */
  counter: count().notNull().default(0),
  lapseNoticeAt: moment(),
});

/** Tells a deleted business from one that a restore lost, which its founder's phone brings back. */
export const deletedBusinesses = pgTable("deleted_businesses", { idHash: code().primaryKey() });

const ownedByBusiness = () =>
  code()
    .notNull()
    .references(() => businesses.id, { onDelete: "cascade" });

/** Finds a member's record from an account or an address. */
export const members = pgTable(
  "members",
  {
    businessId: ownedByBusiness(),
    id: code().notNull(),
    userId: code(),
    emailDigest: code(),
    /** When the invitation's e-mail should next be tried. */
    inviteAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.id] }),
    unique("members_by_user").on(table.userId, table.businessId),
    index("members_by_email").on(table.emailDigest),
    index("members_to_invite")
      .on(table.inviteAt)
      .where(sql`invite_at is not null`),
  ],
);

export const devices = pgTable(
  "devices",
  {
    businessId: ownedByBusiness(),
    id: code().notNull(),
    memberId: code().notNull(),
    sessionId: code().notNull(),
    receiptPrefix: code().notNull(),
    sealedLabel: text().notNull(),
    lastSyncAt: moment(),
  },
  (table) => [
    primaryKey({ columns: [table.businessId, table.id] }),
    unique("devices_by_prefix").on(table.businessId, table.receiptPrefix),
  ],
);

/** One store purchase pays for one business. */
export const purchases = pgTable("purchases", {
  hash: code().primaryKey(),
  businessId: ownedByBusiness(),
});

export const media = pgTable(
  "media",
  {
    businessId: ownedByBusiness(),
    key: code().notNull(),
    type: text().$type<PictureType>().notNull(),
    memberId: code().notNull(),
    sealedBytes: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.key] })],
);

// The two large tables have no foreign keys, which cost a lookup for each row of a batch. Their indexes lead with the
// business only under a condition that a query must repeat: PostgreSQL takes a business that is newer than its
// statistics for empty, and would otherwise find one id by walking that whole book.

/** True of every row: the condition by which a query asks to walk a business. */
export const STAMPED = sql`stamp > 0`;

/** Each record's JSON, beside what it is looked up by. */
export const records = pgTable(
  "records",
  {
    businessId: code().notNull(),
    /** A departure says that the client in `body` left the area in `area_id`. */
    type: code().$type<RecordType | "departure">().notNull(),
    id: code().notNull(),
    stamp: count().notNull(),
    /** The area of the client that the record is under, or an area's own id. */
    areaId: code(),
    /** The member whose own it is, through whose hands its money went, or to whom a client is assigned. */
    memberId: code(),
    /** Of a loan. */
    clientId: code(),
    /** Of an entry. */
    loanId: code(),
    importId: code(),
    mediaKey: code(),
    /** The stamp since which a loan may be open, a client stands or a held change waits; else null. */
    liveSince: count(),
    cancelled: boolean().notNull().default(false),
    /** Sealed, unless it holds only figures and ids. */
    body: text().notNull(),
    /** Of a loan that is not deleted, so that a payment is judged without reading the loan's dates. */
    revision: integer(),
    // A payment's row is also its audit entry, which halves the work of storing it. These are set once, on arrival.
    takenAt: code(),
    takenBy: code(),
    takenStamp: count(),
    takenByUser: code(),
    receivedAt: code(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.type, table.businessId] }),
    index("records_by_stamp").on(table.businessId, table.stamp).where(STAMPED),
    index("records_by_type")
      .on(table.businessId, table.type, table.id)
      .where(sql`loan_id is null`),
    index("loans_by_client")
      .on(table.clientId)
      .where(sql`client_id is not null`),
    index("entries_by_loan")
      .on(table.loanId)
      .where(sql`loan_id is not null`),
    index("records_by_media")
      .on(table.mediaKey)
      .where(sql`media_key is not null`),
    index("payments_by_member")
      .on(table.takenBy, table.takenAt, table.takenStamp)
      .where(sql`taken_by is not null`),
    index("deleted_clients")
      .on(table.id, table.businessId)
      .where(sql`type = 'client' and live_since is null`),
  ],
);

/** One row for each accepted change but a payment, under its id, so this also tells a change that is sent again. */
export const audit = pgTable(
  "audit",
  {
    businessId: code().notNull(),
    id: code().notNull(),
    stamp: count().notNull(),
    at: code().notNull(),
    memberId: code().notNull(),
    clientId: code(),
    loanId: code(),
    body: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.businessId] }),
    index("audit_by_member").on(table.businessId, table.memberId, table.at, table.stamp).where(STAMPED),
    index("audit_by_client")
      .on(table.clientId)
      .where(sql`client_id is not null`),
  ],
);
