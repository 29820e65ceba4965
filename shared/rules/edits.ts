import type { Instant } from "@/shared/primitives";

type Patch<Target> = { [Field in keyof Target]?: Target[Field] | null };

export interface Patched<Target> {
  record: Target;
  changed: Record<string, [unknown, unknown]>;
}

/** An absent field is left alone and null clears it. */
export function patched<Target extends object>(before: Target, patch: Patch<NoInfer<Target>>): Patched<Target> {
  const record = { ...before } as Record<string, unknown>;
  const changed: Patched<Target>["changed"] = {};
  for (const [field, value] of Object.entries(patch)) {
    const old = record[field] ?? null;
    if (value === undefined || JSON.stringify(value) === JSON.stringify(old)) continue;
    changed[field] = [old, value];
    if (value === null) delete record[field];
    else record[field] = value;
  }
  return { record: record as Target, changed };
}

/** Those of the records that were deleted, brought back: money never lands on something that nobody can see. */
export function broughtBack<Records extends { deletedAt?: Instant }[]>(...records: Records): Records[number][] {
  return records.filter((record) => record.deletedAt).map(({ deletedAt, ...record }) => record);
}
