import { isPremium } from "@/shared/plan";
import { STANDARD_RECEIPT } from "@/shared/records";
import { patched } from "./edits";
import { found, requireRight } from "./guards";
import { refuseUnless } from "./refusal";
import type { Rules } from "./types";

export const settingsRules: Rules<"business.edit" | "holiday.add" | "holiday.delete"> = {
  async "business.edit"({ body }, context) {
    requireRight(context, "manage");
    const { record, changed } = patched(context.business, body.patch);
    const differsFrom = (template: object): boolean =>
      Object.keys(patched(template, record.receiptTemplate).changed).length > 0;
    if (differsFrom(context.business.receiptTemplate) && differsFrom(STANDARD_RECEIPT)) {
      refuseUnless(isPremium(record, context.now), "premiumOnly");
    }
    return { records: [record], facts: { entity: "business", entityId: record.id, details: { changed } } };
  },

  async "holiday.add"({ body }, context) {
    requireRight(context, "manage");
    return {
      records: [{ type: "holiday", ...body }],
      facts: { entity: "holiday", entityId: body.id, details: { subject: body.label, day: body.date } },
    };
  },

  async "holiday.delete"({ body, at }, context) {
    requireRight(context, "manage");
    const holiday = found(await context.book.get("holiday", body.id), body.id);
    return {
      records: [{ ...holiday, deletedAt: at }],
      facts: { entity: "holiday", entityId: body.id, details: { subject: holiday.label, day: holiday.date } },
    };
  },
};
