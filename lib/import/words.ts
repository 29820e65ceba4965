import type { Frequency, Method, RatePeriod } from "@/shared/lending/terms";
import { keyOf, plain, wordsOf, type Cell } from "./cells";

/** "Quincenal" is twice a month to some lenders, and every 15 or 14 days to others, so it is asked about. */
export type Rhythm = Exclude<Frequency, "custom"> | "halfMonthly";
/** A rate may also be quoted on the whole loan. */
export type RateBasis = RatePeriod | "loan";

function reader<Value extends string>(spellings: Record<Value, string>): (cell: Cell) => Value | undefined {
  const values = new Map<string, Value>();
  for (const value of Object.keys(spellings) as Value[]) {
    for (const spelling of [value, ...spellings[value].split(",")]) values.set(keyOf(spelling), value);
  }
  return (cell) => values.get(keyOf(cell));
}

export const readRhythm = reader<Rhythm>({
  daily: `day, every day, Mon-Sat, Mon-Fri, diario, diaria, diarios, diarias, diariamente, día, cada día, todos los días,
    lunes a sábado, lunes a viernes, todo dia, por dia, seg a sáb, seg a sex, segunda a sábado, segunda a sexta`,
  weekly:
    "week, every week, every 7 days, semanal, semanales, semanais, semanalmente, semana, cada semana, cada 7 días, a cada 7 dias, por semana",
  biweekly: `bi-weekly, fortnightly, every 14 days, every 2 weeks, every two weeks, 14 days, catorcenal, cada 14 días,
    14 días, cada 2 semanas, cada dos semanas, a cada 14 dias, a cada 2 semanas, a cada duas semanas`,
  halfMonthly: `semimonthly, semi-monthly, twice a month, every 15 days, quincenal, quincenales, quincena, cada 15 días,
    15 días, quinzenal, quinzenais, quinzena, a cada 15 dias, quincenalmente, quinzenalmente`,
  monthly:
    "month, every month, mensual, mensuales, mensualmente, mensualidad, mes, cada mes, mensal, mensais, mensalmente, por mês",
});

export const readMethod = reader<Method>({
  flat: "flat rate, fixed, simple, simple interest, fijo, fija, plano, interés simple, interés fijo, fixo, fixos, simples, juros simples, juros fixos",
  declining: `declining balance, reducing, reducing balance, on the balance, sobre saldo, sobre saldos, sobre el saldo,
    saldos insolutos, decreciente, alemán, SAC, sobre o saldo, saldo devedor, decrescente`,
  compound: `compound interest, amortised, amortized, annuity, bank, compuesto, interés compuesto, francés, bancario,
    composto, compostos, juros compostos, price, tabela price`,
  interest_only: "solo interés, solo intereses, americano, só juros, somente juros, apenas juros",
});

export const readRatePeriod = reader<RatePeriod>({
  day: "daily, día, diario, diaria, diarios, ad",
  week: "weekly, semana, semanal, semanales, semanais",
  month: "monthly, mes, mensual, mensuales, mensal, mensais, am",
  year: "yearly, annual, annually, annum, pa, APR, año, anual, anuales, anuais, aa",
});

export type TermUnit = "instalments" | "days" | "weeks" | "halfMonths" | "months";
export const readTermUnit = reader<TermUnit>({
  instalments: `x, instalment, installment, installments, payment, payments, cuota, cuotas, pago, pagos, abonos,
    parcela, parcelas, vez, vezes`,
  days: "day, d, día, días",
  weeks: "week, w, wk, wks, semana, semanas, sem",
  halfMonths: "quincena, quincenas, quinzena, quinzenas",
  months: "month, m, mo, mos, mths, mes, meses",
});

/** "Cancelado" is paid off in Colombia and called off in Brazil: nothing is owed either way. */
const readRepaid = reader({
  repaid: `paid, paid off, paid in full, fully paid, closed, cleared, settled, complete, completed, renewed, yes, true,
    pagado, pagada, pagó, cancelado, cancelada, liquidado, liquidada, saldado, terminado, finalizado, cerrado,
    paz y salvo, renovado, sí, verdadero, quitado, quitada, encerrado, concluído, sim, verdadeiro, OK, X, S, Y, ✓, ✔`,
});
export const saysRepaid = (cell: Cell): boolean => readRepaid(cell) !== undefined;

/** "Diario" always says how often, where "día" or "15 días" may name a day or a length of time. */
export const saysHowOften = (text: string): boolean =>
  Boolean(readRhythm(text)) && !readTermUnit(text.replace(/^\d+/, ""));

/** The rhythm named in a heading such as "Pago semanal". */
export function rhythmWithin(heading: string): Rhythm | undefined {
  const words = wordsOf(plain(heading).replace(/\b(bi|semi)[ -]/, "$1"));
  return words.some((word) => /\d/.test(word)) ? undefined : words.map(readRhythm).find(Boolean);
}

/** The unit named in a heading such as "Term (months)". */
export const termUnitWithin = (heading: string): TermUnit | undefined =>
  wordsOf(heading).map(readTermUnit).find(Boolean);

const readWholeLoan = reader({ loan: "whole loan, total, préstamo, todo el préstamo, empréstimo, todo o empréstimo" });

/** The period named anywhere in a text such as "Tasa mensual", "5% a.m." or "per month". */
export function periodWithin(cell: Cell): RatePeriod | undefined {
  return wordsOf(plain(cell).replace(/\./g, "")).map(readRatePeriod).find(Boolean);
}

export function readRateBasis(cell: Cell): RateBasis | undefined {
  const period = plain(cell)
    .replace(/\./g, "")
    .replace(/^(per|por|al|ao|a la|a) |^\//, "");
  return readRatePeriod(period) ?? readWholeLoan(cell);
}
