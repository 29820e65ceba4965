import { clientDetailsSchema, type ClientDetails } from "@/shared/records/client";
import { plain, tidy } from "./cells";
import { NAME_FIELDS, type Field } from "./fields";
import type { RowCells } from "./rowCells";

export interface ClientRow extends Omit<ClientDetails, "areaId" | "collectorId"> {
  area?: string;
  collector?: string;
}

const { shape } = clientDetailsSchema;

function text(
  cells: RowCells,
  field: Field,
  rule: { safeParse(text: string): { success: boolean } },
): string | undefined {
  const value = cells.read(field, tidy, "empty");
  if (value === undefined) return undefined;
  if (/^#(?:N\/[AD]|[¡¿]?[A-ZÚ/0]+[!?])$/.test(value)) return cells.fail(field, "spreadsheetError");
  return rule.safeParse(value).success ? value : cells.fail(field, "tooLong");
}

/** Kept as text, with its leading zeros. "0" and "no tiene" mean that there is none. */
function identifier(cells: RowCells, field: "idNumber" | "phone"): string | undefined {
  const value = text(cells, field, shape[field])?.replace(/^'|^="|"$/g, "");
  if (!value || !/[1-9]/.test(plain(value))) return undefined;
  return /^\d([.,]\d+)?e\+\d+$/i.test(value) ? cells.fail(field, "lostDigits") : value;
}

export function readClient(cells: RowCells): ClientRow {
  if (!cells.has("name")) cells.fail("name", "empty");
  const name = NAME_FIELDS.flatMap((field) => text(cells, field, shape.name) ?? []).join(" ");
  if (name && !shape.name.safeParse(name).success) cells.fail("name", "tooLong");
  return {
    name,
    idNumber: identifier(cells, "idNumber"),
    phone: identifier(cells, "phone"),
    addressText: text(cells, "address", shape.addressText),
    notes: [text(cells, "notes", shape.notes), ...cells.extraNotes()].filter(Boolean).join("\n") || undefined,
    area: text(cells, "area", shape.name),
    collector: text(cells, "collector", shape.name),
  };
}
