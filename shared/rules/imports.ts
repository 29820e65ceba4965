import { found, requireRight } from "./guards";
import { hasStandingPayments } from "./loanFiles";
import { refuseUnless } from "./refusal";
import type { Rules } from "./types";

export const importRules: Rules<"import.start" | "import.undo"> = {
  async "import.start"({ body, at }, context) {
    requireRight(context, "manage");
    return {
      records: [{ type: "import", ...body, createdAt: at }],
      facts: { entity: "import", entityId: body.id, details: { subject: body.fileName, count: body.loanCount } },
    };
  },

  async "import.undo"({ body: { id }, at }, context) {
    requireRight(context, "manage");
    const { book } = context;
    const batch = found(await book.get("import", id), id);
    const loans = (await book.loans({ importId: id })).filter((loan) => !loan.deletedAt);
    refuseUnless(!hasStandingPayments(await book.entries(loans.map((loan) => loan.id))), "importHasPayments");

    // A client who has borrowed since stays, with that loan.
    const imported = (await book.clients({ importId: id })).filter((client) => !client.deletedAt);
    const theirLoans = await book.loans({ clientIds: imported.map((client) => client.id) });
    const borrowers = new Set(
      theirLoans.filter((loan) => loan.importId !== id && !loan.deletedAt).map((loan) => loan.clientId),
    );
    const clients = imported.filter((client) => !borrowers.has(client.id));
    return {
      records: [...[...loans, ...clients].map((record) => ({ ...record, deletedAt: at })), { ...batch, undoneAt: at }],
      facts: { entity: "import", entityId: id, details: { subject: batch.fileName, count: loans.length } },
    };
  },
};
