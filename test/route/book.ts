import { summaryOf } from "@/shared/digest";
import type { Client, LoanFile, Member } from "@/shared/records";
import { fileOf } from "@/test/lending/loans";

export const client = (id: string, more: Partial<Client> = {}) => ({ id, name: id, routeOrder: 0, ...more }) as Client;

export const member = (id: string, more: Partial<Member> = {}) =>
  ({ id, userId: id, name: id, role: "collector", areaIds: [], active: true, ...more }) as Member;

/** Four instalments of 350.00 on the 15th from February 2027, unless the terms say otherwise. */
export function loan(id: string, clientId: string, terms = {}, entries: unknown[] = []) {
  return { loan: { ...fileOf(terms).loan, id, clientId }, entries } as LoanFile;
}

export const bookOf = (clients: Client[], files: LoanFile[], members: Member[] = []) => ({
  clients: new Map(clients.map((each) => [each.id, each])),
  loans: new Map(files.map((file) => [file.loan.id, summaryOf(file)])),
  members,
});
