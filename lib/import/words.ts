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
  daily:
    "day, every day, diario, diaria, diarios, diarias, diariamente, día, cada día, todos los días, todo dia, por dia",
  weekly:
    "week, every week, every 7 days, semanal, semanales, semanais, semanalmente, semana, cada semana, cada 7 días, a cada 7 dias, por semana",
  biweekly: `bi-weekly, fortnightly, every 14 days, every 2 weeks, every two weeks, 14 days, catorcenal, cada 14 días,
    14 días, cada 2 semanas, cada dos semanas, a cada 14 dias, a cada 2 semanas, a cada duas semanas`,
  halfMonthly: `semimonthly, semi-monthly, twice a month, every 15 days, quincenal, quincenales, quincena, cada 15 días,
    15 días, quinzenal, quinzenais, quinzena, a cada 15 dias, quincenalmente, quinzenalmente`,
  monthly: "month, every month, mensual, mensuales, mensualmente, mes, cada mes, mensal, mensais, mensalmente, por mês",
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
  year: "yearly, annual, annually, annum, pa, año, anual, anuales, anuais, aa",
});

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
