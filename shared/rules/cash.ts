import { cashCloseId } from "@/shared/records";
import { businessDay, findMember, found, requireHands, requireRight } from "./guards";
import { noticeOfDecision } from "./notices";
import { refuseUnless } from "./refusal";
import type { Rules } from "./types";

export const cashRules: Rules<"cash.record" | "cash.void" | "cash.close" | "cash.confirm"> = {
  async "cash.record"({ id, at, body }, context) {
    const { kind, amount, memberId, note } = body;
    // A collector may note the float that they were handed: it only raises what they must hand back.
    requireRight(context, kind === "expense" || kind === "float" ? "collect" : "manage");
    await requireHands(context, memberId);
    const day = businessDay(context, body.day, at);
    const subject = (await findMember(context, memberId)).name;
    return {
      records: [{ type: "cashEntry", ...body, id, day, createdBy: context.author.id, createdAt: at }],
      facts: { entity: "cashEntry", entityId: id, details: { subject, kind, amount, day, reason: note } },
    };
  },

  async "cash.void"({ at, body: { id, reason } }, context) {
    requireRight(context, "manage");
    const entry = found(await context.book.get("cashEntry", id), id);
    const { kind, amount, day } = entry;
    return {
      records: entry.voidedAt ? [] : [{ ...entry, voidedAt: at, voidedBy: context.author.id, voidReason: reason }],
      facts: { entity: "cashEntry", entityId: id, details: { kind, amount, day, reason } },
    };
  },

  async "cash.close"({ at, body }, context) {
    requireRight(context, "collect");
    await requireHands(context, body.memberId);
    // Yesterday may be closed this morning: a close moves no money, so it is not back-dating.
    const day = body.day < context.today ? body.day : context.today;
    const id = cashCloseId(body.memberId, day);
    refuseUnless(!(await context.book.get("cashClose", id)), "dayAlreadyClosed");
    const subject = (await findMember(context, body.memberId)).name;
    return {
      records: [{ type: "cashClose", ...body, id, day, createdAt: at }],
      facts: { entity: "cashClose", entityId: id, details: { subject, amount: body.counted, day, reason: body.note } },
    };
  },

  async "cash.confirm"({ id, at, body }, context) {
    requireRight(context, "manage");
    const close = found(await context.book.get("cashClose", body.id), body.id);
    const { received } = body;
    const subject = (await findMember(context, close.memberId)).name;
    return {
      records: [
        { ...close, confirmed: { by: context.author.id, at, received } },
        ...noticeOfDecision(close.memberId, id, { topic: "cashConfirmed", amount: received, day: close.day }, context),
      ],
      facts: { entity: "cashClose", entityId: close.id, details: { subject, amount: received, day: close.day } },
    };
  },
};
