import type { BookRecord, Client, Loan } from "@/shared/records";
import { broughtBack } from "./edits";
import { renewalThatOpened } from "./loanFiles";
import type { BookReader } from "./types";

/** A deleted client comes back with their area, which may have been deleted once it was empty. */
export async function clientBroughtBack(book: BookReader, client: Client): Promise<BookRecord[]> {
  const area = client.deletedAt && client.areaId && (await book.get("area", client.areaId));
  return area ? broughtBack(area, client) : broughtBack(client);
}

/** A deleted renewal that comes back closes the old loan again, or its balance would be owed twice. */
async function withLoansRenewed(book: BookReader, loan: Loan): Promise<BookRecord[]> {
  const renewal = loan.deletedAt && (await renewalThatOpened(book, loan));
  if (!renewal) return broughtBack(loan);
  const { voidedAt, voidedBy, voidReason, ...standing } = renewal;
  const old = await book.get("loan", renewal.loanId);
  return [...(old ? await withLoansRenewed(book, old) : []), standing, ...broughtBack(loan)];
}

/** Whatever was deleted of a loan and of all that it rests on. It reads nothing if none was. */
export async function loanBroughtBack(
  book: BookReader,
  { loan, client }: { loan: Loan; client: Client },
): Promise<BookRecord[]> {
  return [...(await clientBroughtBack(book, client)), ...(await withLoansRenewed(book, loan))];
}
