import type { BookRecord } from "@/shared/records";

export type RecordName = Pick<BookRecord, "type" | "id">;

export function recordKey({ type, id }: RecordName): string {
  return `${type}/${id}`;
}
