import { wordsOf, type Cell } from "./cells";
import { monthNamed } from "./dates";
import { CLIENT_FIELDS, FIELDS, type Columns, type Field } from "./fields";
import { HEADINGS, ONE_PAYMENT, VAGUE_HEADINGS } from "./headingWords";
import { CURRENCY_WORDS } from "./numbers";
import { readRatePeriod, readRhythm, readTermUnit, saysHowOften } from "./words";

const SMALL_WORDS = new Set([
  ..."of the and in de del la las los el en y do da dos das e em r s us".split(" "),
  ...CURRENCY_WORDS,
]);
/** Only a currency or a date's pattern is dropped from brackets: "Fecha (último pago)" is no start date. */
const HINT = /[([](?:[A-Z]{3}|[A-Z]s?\/?\.?|[dmyaDMYA]+(?:[/.-][dmyaDMYA]+){2})[)\]]/g;
const SPELLINGS: [RegExp, string][] = [
  [/^(#|n|no|nr|nro|num|numero|cant|cantidad|qtd|qtde|quantidade)$/, "number"],
  [/^installment/, "instalment"],
  [/^(vlr|vl|vr|monto|importe)$/, "valor"],
  [/^(1(st|o|a|er|ra)|primer[oa]?|primeir[oa])$/, "first"],
  [/^amt$/, "amount"],
  [/^py?mt/, "payment"],
  [/^freq$/, "frequency"],
  [/^(disb|disbursement|granted|released|issued|financed|sanctioned)$/, "disbursed"],
  [/^(f|fec|fch)$/, "fecha"],
  [/^dt$/, "data"],
  [/^(int|interes|intereses|juros)$/, "interest"],
  [/^parc$/, "parcelas"],
  [/^bal$/, "balance"],
  [/^(c|com|w|with)$/, "con"],
];
/** Words that a heading can add and still mean the same: "Teléfono de contacto", "Monto autorizado". */
const OF_CLIENT =
  /^(client|customer|borrower|party|cliente|socio|socia|deudor|acreditado|devedor|contact|contacto|contato|completo)$/;
const OF_LOAN =
  /^(loan|prestamo|credito|emprestimo|approved|agreed|fixed|(autorizad|aprobad|aprovad|pactad|combinad|fij|fix)[oa])$/;

const isOfClient = (field: Field): boolean => CLIENT_FIELDS.some((name) => name === field);

function headingWords(heading: string): string[] {
  const spaced = heading
    .replace(/1\.?[°ºª]/, "1o ")
    .replace(/\b(bi|semi)[ -]/i, (_, half: string) => half.toUpperCase())
    .replace(/([a-z])(?!App)([A-Z][a-z])/g, "$1 $2")
    .replace(/\b([A-Za-z])\.(?=[A-Za-zº]\b|º)/g, "$1");
  return wordsOf(spaced)
    .filter((word) => !SMALL_WORDS.has(word))
    .map((word) => SPELLINGS.reduce((spelt, [pattern, usual]) => spelt.replace(pattern, usual), word));
}

const unordered = (words: string[]): string => [...words].sort().join(" ");

interface Match {
  field: Field;
  vague: boolean;
}

const KNOWN = new Map<string, Match>();
for (const field of FIELDS) {
  for (const [list, vague] of [
    [VAGUE_HEADINGS[field], true],
    [HEADINGS[field], false],
  ] as const) {
    for (const heading of list?.split(",") ?? []) KNOWN.set(unordered(headingWords(heading)), { field, vague });
  }
}

const isUnit = (word: string): boolean =>
  /^(%|per|por|al|ao|a)$/.test(word) || Boolean(readRatePeriod(word) ?? readRhythm(word));

function lookUp(heading: string): Match | undefined {
  const words = headingWords(heading);
  const without = (isDropped: (word: string) => unknown): Match | undefined =>
    KNOWN.get(unordered(words.filter((word) => !isDropped(word))));
  const whole = KNOWN.get(unordered(words));
  if (whole) return whole;
  const [ofClient, ofLoan] = [OF_CLIENT, OF_LOAN].map((added) => without((word) => added.test(word)));
  if (ofClient && isOfClient(ofClient.field)) return ofClient;
  // A "Pago pactado" is one that was agreed, not one that was made.
  if (ofLoan && !isOfClient(ofLoan.field) && ofLoan.field !== "paid") return ofLoan;
  // "Teléfono 2", "Nº de semanas" and "Plazo en meses".
  const numbered = without((word) => /^(\d|number)$/.test(word));
  if (numbered?.field === "phone" || (numbered?.field === "term" && words.includes("number"))) return numbered;
  if (without(readTermUnit)?.field === "term") return { field: "term", vague: false };

  // "Interés %", "Monthly rate", "Cuota diaria" and "Pago semanal".
  const bare = without(isUnit);
  if (bare?.field === "rate") return { field: "rate", vague: bare.vague && !words.includes("%") };
  const isRegularPayment = bare?.field === "paid" && bare.vague && words.some(saysHowOften);
  return bare?.field === "instalment" || isRegularPayment
    ? { field: "instalment", vague: isRegularPayment }
    : undefined;
}

export function matchHeading(cell: Cell): Match | undefined {
  const heading = String(cell);
  if (heading.length > 100) return undefined;
  const match = lookUp(heading) ?? lookUp(heading.replace(HINT, " "));
  if (match) return match;
  const [first, ...others] = heading.split("/").map(lookUp);
  return others.every((other) => other?.field === first?.field) ? first : undefined;
}

/** One of a run of columns, such as "Abono 3", "3", "Nov" or a date. */
export function headsOnePayment(heading: string): boolean {
  const rest = headingWords(heading.replace(/(\p{L})(\d)/u, "$1 $2")).filter((word) => !ONE_PAYMENT.test(word));
  return rest.length > 0 && rest.every((word) => /^(\d+[a-z]{0,2}|first)$/.test(word) || monthNamed(word) > 0);
}

/** The clearer heading wins. Of two phones the first is taken, but between two figures of a loan the user must choose. */
export function matchHeadings(headings: readonly Cell[]): Columns {
  const matches = headings.map(matchHeading);
  const columns: Columns = {};
  for (const field of FIELDS) {
    const headed = (vague: boolean): number[] =>
      matches.flatMap((match, column) => (match?.field === field && match.vague === vague ? column : []));
    const [first, second] = headed(false).length > 0 ? headed(false) : headed(true);
    if (first !== undefined && (second === undefined || isOfClient(field))) columns[field] = first;
  }
  return columns;
}
