import type { Id } from "@/shared/primitives";
import type { Business, Client, LoanEntry } from "@/shared/records";
import type { BookReader } from "@/shared/rules";
import type { Shelves } from "./shelves";

/** The shelves as the shared rules read them, inside a transaction. */
export function readerOf(shelves: Shelves, business: () => Business): BookReader {
  const { loans } = shelves;
  const entries = async (loanIds: Id[]): Promise<LoanEntry[]> =>
    (await loans.folders.read(loanIds)).flatMap((folder) => folder.entries);

  return {
    business: async () => business(),
    members: async () => shelves.all("member"),
    get: ((type, id) => shelves.find({ type, id })) as BookReader["get"],
    async clients(where) {
      const [[field, id]] = Object.entries(where) as [keyof Client, Id][];
      return shelves.clients.all().filter((client) => client[field] === id);
    },
    async loans(where) {
      const ids =
        "clientIds" in where
          ? await loans.idsOfClients(where.clientIds)
          : (await loans.cards()).filter(({ importId }) => importId === where.importId).map(({ id }) => id);
      return (await loans.folders.read(ids)).flatMap(({ loan }) => loan ?? []);
    },
    entries,
    isCancelled: async (loanId) =>
      (await entries([loanId])).some(({ kind, voidedAt }) => kind === "cancellation" && !voidedAt),
    waitingHeld: async () => shelves.all("held").filter(({ status }) => status === "waiting"),
    countClients: async () => shelves.clients.all().filter(({ deletedAt }) => !deletedAt).length,
    async countOpenLoans() {
      await loans.refresh();
      return loans.live.all().filter(({ summary }) => summary && !summary.closed).length;
    },
  };
}
