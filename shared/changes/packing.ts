import { CHANGE_VERSION, type Change, type ChangeOf } from "./index";

/** Apps outlive versions of the server, so a field can only be added at the end. */
function rowOf({ id, at, position, body }: ChangeOf<"payment.take">): unknown[] {
  const { receipt } = body;
  const row = [
    id,
    at,
    body.loanId,
    body.loanRevision,
    body.paidOn,
    body.amount,
    body.allocation,
    body.covers,
    body.collectorId,
    body.tender,
    body.receiptPrefix,
    body.receiptNo,
    receipt.toPrincipal,
    receipt.toInterest,
    receipt.balance,
    receipt.stillDue,
    receipt.covered,
    receipt.nextDue?.day,
    receipt.nextDue?.amount,
    position?.lat,
    position?.lng,
    receipt.partFrom,
    body.signatureKey,
    receipt.toCharges,
    receipt.extra,
  ];
  while (row[row.length - 1] === undefined) row.pop();
  return row;
}

/** It only moves the values, which are checked afterwards like those of any other change. */
function changeOf(sent: unknown[]): object {
  const row = sent.map((value) => value ?? undefined);
  return {
    id: row[0],
    v: CHANGE_VERSION,
    name: "payment.take",
    at: row[1],
    position: (row[19] ?? row[20]) === undefined ? undefined : { lat: row[19], lng: row[20] },
    body: {
      loanId: row[2],
      loanRevision: row[3],
      paidOn: row[4],
      amount: row[5],
      allocation: row[6],
      covers: row[7],
      collectorId: row[8],
      tender: row[9],
      receiptPrefix: row[10],
      receiptNo: row[11],
      signatureKey: row[22],
      receipt: {
        toPrincipal: row[12],
        toInterest: row[13],
        balance: row[14],
        stillDue: row[15],
        covered: row[16],
        nextDue: (row[17] ?? row[18]) === undefined ? undefined : { day: row[17], amount: row[18] },
        partFrom: row[21],
        toCharges: row[23],
        extra: row[24],
      },
    },
  };
}

/** Nothing compresses what a phone sends, so a payment goes up as a row, at under half its size. */
export function packChange(change: Change): Change | unknown[] {
  return change.name === "payment.take" ? rowOf(change) : change;
}

export function unpackChange(sent: unknown): unknown {
  return Array.isArray(sent) ? changeOf(sent) : sent;
}
