import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { documentContext } from "@/lib/documents/context";
import { reportPdf, slipPdf } from "@/lib/documents/pdf";
import { receiptSlip } from "@/lib/documents/receipt";
import { isWithin } from "@/shared/days";
import { digestLoan, previewPayment, replayFile, summaryOf } from "@/shared/digest";
import { dueDatesOf, NO_HOLIDAYS } from "@/shared/lending";
import { NEW_BUSINESS } from "@/shared/records";
import { csvRows, pdfText, ringPicture } from "@/test/support/documents";

const font = (family, file) =>
  readFileSync(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/${family}/${file.split("_")[1]}/${file}.ttf`),
  );
const fonts = {
  regular: [font("outfit", "Outfit_400Regular"), font("noto-sans", "NotoSans_400Regular")],
  bold: [font("outfit", "Outfit_700Bold"), font("noto-sans", "NotoSans_700Bold")],
};

export const MARCH = { from: "2026-03-01", to: "2026-03-31" };
/** Ten daily instalments of 110.00, from 2 March. */
const TERMS = {
  principal: 1_000_00,
  ratePct: "1",
  ratePeriod: "day",
  method: "flat",
  frequency: "daily",
  count: 10,
  startDate: MARCH.from,
  skipHolidays: false,
};

const member = (id, name, role, areaIds) => ({ type: "member", id, userId: id, name, role, areaIds, active: true });

/** A business on 31 March 2026, kept by the real engine and read as the documents read a store. */
export function openOffice(settings = {}) {
  const business = {
    ...NEW_BUSINESS,
    id: "business",
    name: "Créditos La Esquina",
    currencySymbol: "$",
    language: "en",
    timeZone: "America/Bogota",
    plan: "premium",
    ...settings,
  };
  const members = [
    member("olga", "Olga", "owner", []),
    member("caio", "Caio", "collector", ["north"]),
    member("dora", "Dora", "collector", ["south"]),
  ];
  const areas = [
    { id: "north", name: "North" },
    { id: "south", name: "South" },
  ];
  const pictures = { logo: ringPicture(320, 320), signature: ringPicture(480, 200) };
  const clients = new Map();
  const files = [];
  const cashEntries = [];
  let serial = 0;
  let receiptNo = 0;

  const dayTotals = () =>
    files.flatMap((file) => {
      const { areaId, collectorId } = clients.get(file.loan.clientId);
      return digestLoan(file).totals.map((total) => ({ ...total, areaId, collectorId }));
    });
  const store = {
    book: () => ({
      business,
      me: members[0],
      members,
      areas,
      clients,
      get loans() {
        return new Map(files.map((file) => [file.loan.id, summaryOf(file)]));
      },
    }),
    now: () => "2026-04-01T01:30:00.000Z",
    today: () => MARCH.to,
    client: (id) => clients.get(id),
    picture: async (key) => pictures[key],
    loanFile: async (id) => files.find(({ loan }) => loan.id === id),
    loanFilesOf: async (id) => files.filter(({ loan }) => loan.clientId === id),
    scanLoans: async (_range, visit) => files.forEach((file, index) => visit([file], index + 1, files.length)),
    cashHeadings: async (range) => ({ entries: cashEntries.filter(({ day }) => isWithin(day, range)) }),
    dayTotals: async (range) => dayTotals().filter(({ day }) => isWithin(day, range)),
    totalsBefore: async (first) => dayTotals().filter(({ day }) => day < first),
  };
  const supplies = { fonts, picture: store.picture };

  function lend(name, terms = {}, details = {}) {
    if (!clients.has(name))
      clients.set(name, { id: name, name, areaId: "north", routeOrder: clients.size, ...details });
    const agreed = { ...TERMS, ...terms };
    const loan = {
      id: `loan-${files.length + 1}`,
      clientId: name,
      terms: agreed,
      dueDates: dueDatesOf(agreed, NO_HOLIDAYS),
      createdAt: `${agreed.startDate}T13:00:00.000Z`,
      handedOver: { memberId: "olga", day: agreed.startDate, tender: "cash" },
    };
    files.push({ loan, entries: [] });
    return files.at(-1);
  }

  function record(file, kind, amount, paidOn, more = {}) {
    const id = `entry-${String(++serial).padStart(7, "0")}`;
    const paidAt = `${paidOn}T15:00:00.000Z`;
    file.entries.push({ id, loanId: file.loan.id, createdBy: "olga", kind, amount, paidOn, paidAt, ...more });
    return file.entries.at(-1);
  }

  function visit(file, day, outcome, more = {}) {
    file.entries.push({ id: `visit-${++serial}`, kind: "visit", day, at: `${day}T14:00:00.000Z`, outcome, ...more });
  }

  function pay(file, amount, paidOn, more = {}) {
    const choice = { allocation: "both", covers: replayFile(file, paidOn).dueCount };
    const { receipt } = previewPayment(file, { paidOn, amount, ...choice });
    const taken = { collectorId: "caio", tender: "cash", receiptPrefix: "K7Q", receiptNo: ++receiptNo };
    return record(file, "payment", amount, paidOn, { ...choice, ...taken, receipt, ...more });
  }

  return {
    store,
    business,
    pictures,
    cashEntries,
    lend,
    record,
    visit,
    pay,
    context: () => documentContext(store),
    receipt: ({ loan }, payment) =>
      receiptSlip(documentContext(store), { client: clients.get(loan.clientId), terms: loan.terms }, payment),
    slipPdf: async (slip) => (await slipPdf(slip, supplies)).parts[0],
    job: (progress = () => {}) => ({
      store,
      language: business.language,
      progress,
      draw: (report, drawn) => reportPdf(report, supplies, drawn),
    }),
  };
}

export const VOIDED = { voidedAt: "2026-03-20T15:00:00.000Z", voidReason: "Wrong client" };

export const textOf = async (file) => pdfText((await file).parts[0]);
export const rowsOf = async (file) => csvRows((await file).parts.join(""));

/** Every kind of movement. Each loan is 1,000.00 in ten daily instalments of 110.00 unless it says otherwise. */
export function busyMonth() {
  const office = openOffice();
  const brought = office.lend("Ana", { startDate: "2026-02-26" });
  office.record(brought, "opening", 220_00, "2026-02-28");
  office.pay(brought, 110_00, "2026-03-01");
  office.record(brought, "renewal", 700_00, "2026-03-01");
  office.lend("Ana", { principal: 2_000_00 }).loan.renews = { loanId: brought.loan.id, balance: 700_00 };

  const late = office.lend(
    "Bruno",
    { count: 1, lateCharges: { graceDays: 0, fee: { amount: 5_00 } } },
    { areaId: "south" },
  );
  office.pay(late, 1_015_00, "2026-03-05", { collectorId: "dora", tender: "transfer" });
  office.pay(late, 40_00, "2026-03-05");
  office.record(late, "refund", 40_00, "2026-03-06", { memberId: "olga", tender: "cash" });

  const lost = office.lend("Célia");
  office.record(lost, "writeOff", 1_100_00, "2026-03-20", { reason: "Left town" });
  return { office, late };
}

/** Brought in with two instalments paid. The next two draw a fee of 5.00 each, and the last six move to April. */
export function troubledLoan() {
  const office = openOffice();
  const file = office.lend("Ana", { lateCharges: { graceDays: 0, fee: { amount: 5_00 } } });
  const dates = [5, 6, 7, 8, 9, 10].map((seq) => ({ seq, dueDate: `2026-04-${seq + 10}` }));
  office.record(file, "datesMoved", undefined, "2026-03-05", { dates });
  office.pay(file, 110_00, "2026-03-06");
  office.record(file, "opening", 220_00, "2026-03-08");
  office.record(file, "waiver", 5_00, "2026-03-09");
  office.visit(file, "2026-03-10", "noMoney", { note: "Was rude", promise: { day: "2026-03-12", amount: 50_00 } });
  return { office, loanId: file.loan.id };
}
