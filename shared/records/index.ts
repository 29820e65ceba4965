import type { Area, Business, Holiday, Member } from "./business";
import type { CashClose, CashEntry, CashLine } from "./cash";
import type { Client, ImportBatch } from "./client";
import type { Loan, LoanEntry } from "./loan";
import type { HeldChange, Notice } from "./oversight";

export * from "./business";
export * from "./cash";
export * from "./client";
export * from "./loan";
export * from "./oversight";

/** Everything that syncs. A record is replaced whole and never removed: deleting sets `deletedAt`. */
export type BookRecord =
  | Business
  | Member
  | Area
  | Holiday
  | Client
  | ImportBatch
  | Loan
  | LoanEntry
  | CashEntry
  | CashClose
  | CashLine
  | HeldChange
  | Notice;

/** A record's key is its type and id together. */
export type RecordType = BookRecord["type"];
export type RecordOf<Type extends RecordType> = Extract<BookRecord, { type: Type }>;
