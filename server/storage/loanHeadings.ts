import type { Id } from "@/shared/primitives";
import type { BookRecord, Client } from "@/shared/records";
import type { LoanHeading } from "@/shared/rules";
import { HEADINGS } from "./bookQueries";
import type { Db } from "./database";

/** The headings of the loans that a batch pays, from their rows' columns, for as long as the batch leaves them true. */
export class LoanHeadings {
  private readonly byLoan = new Map<Id, LoanHeading>();
  private readonly changedClients = new Map<Id, Client>();

  constructor(
    private readonly tx: Db,
    private readonly businessId: Id,
  ) {}

  async read(loanIds: Id[]): Promise<void> {
    if (loanIds.length === 0) return;
    const [{ text }] = await this.tx.rows<{ text: string | null }>(HEADINGS, [this.businessId, loanIds.join()]);
    for (const line of text?.split(" ") ?? []) {
      const [id, clientId, areaId, revision, cancelled] = line.split(",");
      this.byLoan.set(id, {
        clientId,
        areaId: areaId || undefined,
        revision: Number(revision),
        cancelled: cancelled === "t",
      });
    }
  }

  follow(record: BookRecord): void {
    if (record.type === "client") this.changedClients.set(record.id, record);
    else if (record.type === "loan") this.byLoan.delete(record.id);
    else if (record.type === "entry" && record.kind === "cancellation") this.byLoan.delete(record.loanId);
  }

  of(loanId: Id): LoanHeading | undefined {
    const heading = this.byLoan.get(loanId);
    const client = heading && this.changedClients.get(heading.clientId);
    return client && (client.deletedAt || client.areaId !== heading.areaId) ? undefined : heading;
  }
}
