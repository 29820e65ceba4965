import { isWorkingOwner } from "@/shared/permissions";
import type { Id } from "@/shared/primitives";
import type { Notice } from "@/shared/records";
import { derivedId } from "./derivedId";
import type { RuleContext } from "./types";

type Sender = Pick<RuleContext, "book" | "author" | "now">;
type Facts = Omit<Notice, "type" | "id" | "memberId" | "at" | "byMemberId">;

/** The id follows from the cause, so a change that is sent again tells nobody twice. */
export function noticeTo(memberId: Id, causeId: Id, facts: Facts, { author, now }: Sender): Notice {
  const id = derivedId(causeId, memberId, facts.topic);
  return { ...facts, type: "notice", id, memberId, at: now, byMemberId: author.id };
}

export async function noticesToOwners(causeId: Id, facts: Facts, sender: Sender): Promise<Notice[]> {
  return (await sender.book.members())
    .filter(isWorkingOwner)
    .map((owner) => noticeTo(owner.id, causeId, facts, sender));
}

/** Nobody is told of their own decision. */
export function noticeOfDecision(memberId: Id, causeId: Id, facts: Facts, sender: Sender): Notice[] {
  return memberId === sender.author.id ? [] : [noticeTo(memberId, causeId, facts, sender)];
}
