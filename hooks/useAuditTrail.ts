import { useMemo } from "react";
import { deedOfClient, deedsOfLoan, mergeDeeds, type Deed } from "@/lib/activity/deeds";
import type { Id } from "@/shared/primitives";
import { useAuditLog, type AuditLog } from "./useAuditLog";
import { useBook } from "./useBook";
import { useBookQuery } from "./useBookQuery";
import { useChangeTeller } from "./useChangeTeller";

export type TrailSubject = { loanId: Id; clientId?: undefined } | { clientId: Id; loanId?: undefined };

/** A loan's or a client's history: what the device can tell at once, filled out by the server's audit log. */
export function useAuditTrail({ loanId, clientId }: TrailSubject): {
  deeds: Deed[];
  unsentIds: Set<Id>;
  log: AuditLog;
} {
  const tell = useChangeTeller();
  const { myId, queue, client } = useBook((book) => ({
    myId: book.me.id,
    queue: book.unsent,
    client: book.clients.get(clientId ?? ""),
  }));
  const { data: fromLoans } = useBookQuery(["trail", loanId, clientId], async (store) => {
    const files = loanId === undefined ? await store.loanFilesOf(clientId) : [await store.loanFile(loanId)];
    return {
      deeds: files.flatMap((file) => (file ? deedsOfLoan(file) : [])),
      edits: files.map((file) => file?.loan.revision).join(),
    };
  });
  const log = useAuditLog({ loanId, clientId }, JSON.stringify([client, fromLoans?.deeds.length, fromLoans?.edits]));
  const { entries, hasMore } = log;

  const trail = useMemo(() => {
    const unsent = queue
      .map((change) => tell(change, myId))
      .filter((deed) => (loanId ? deed.loanId === loanId || deed.entityId === loanId : deed.clientId === clientId));
    const fromRecords = [...(fromLoans?.deeds ?? []), ...(client ? [deedOfClient(client)] : [])];
    // Older deeds wait for their page, so that no edit between them seems to be missing.
    const reached = (hasMore && !log.error && entries?.at(-1)?.at) || "";
    return {
      deeds: mergeDeeds(
        entries ?? [],
        unsent,
        fromRecords.filter((deed) => deed.at > reached),
      ),
      unsentIds: new Set(unsent.map((deed) => deed.id)),
    };
  }, [queue, tell, myId, loanId, clientId, fromLoans, client, entries, hasMore, log.error]);
  return { ...trail, log };
}
