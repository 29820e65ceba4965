import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { translator } from "@/lib/i18n";
import { asksAboutSurplus, foldedOffers, mainOffers, proposalOf, type PayChoice } from "@/lib/pay/choice";
import { effectText, refusalText } from "@/lib/pay/wording";
import { addDays } from "@/shared/days";
import { previewPayment, replayFile } from "@/shared/digest";
import { createFormat } from "@/shared/format";
import { anyHistory, holds, payment } from "@/test/lending/loans";
import { loan } from "./book";

const t = translator("en");
const format = createFormat({ language: "en", currencySymbol: "$", timeZone: "UTC", hideZeroCents: true });
const USUAL = { surplus: "principal", allocation: "both" } as const;

const flat = loan("loan", "ana");
const declining = loan("loan", "ana", { method: "declining" });
const fixed = loan("loan", "ana", { fixedTotal: true });
const pawn = { method: "interest_only", count: 1 } as const;
const pawned = loan("loan", "ana", pawn);
const kept = loan("loan", "ana", pawn, [payment("2027-02-15", 100_00, { allocation: "interest_first" })]);

function lineFor(file, paidOn, choice: Partial<PayChoice>) {
  const proposal = proposalOf({ ...USUAL, ...choice }, replayFile(file, paidOn))!;
  const preview = previewPayment(file, { ...proposal, paidOn });
  return preview.refusal ? refusalText(preview, proposal.allocation, t, format) : effectText(preview, t, format);
}

describe("Quick Pay's second tap", () => {
  it.each([
    ["on the due day", flat, "2027-02-15", ["due"]],
    ["for a client who is behind", flat, "2027-03-15", ["due", "one"]],
    ["when nothing is due", flat, "2027-02-01", ["next", "lower"]],
    ["when nothing is due on a fixed total", fixed, "2027-02-01", ["next"]],
    ["just before an interest-only loan's principal is due", pawned, "2027-02-14", ["next", "interest", "lower"]],
    ["when that principal is due", pawned, "2027-02-15", ["due", "interest"]],
    ["when its interest has just been paid", kept, "2027-02-15", ["due"]],
    ["when the client has kept it another month", kept, "2027-03-15", ["due", "interest"]],
  ])("%s", (_, file, day, offers) => expect(mainOffers(replayFile(file, day))).toEqual(offers));

  it("asks what a surplus is for only where the answer matters", () => {
    const asks = (file, more) =>
      asksAboutSurplus({ ...USUAL, offer: "other", ...more }, replayFile(file, "2027-02-15"));
    expect(asks(flat, { typedAmount: 350_01 })).toBe(true);
    expect(asks(flat, { typedAmount: 350_00 })).toBe(false);
    expect(asks(fixed, { typedAmount: 500_00 })).toBe(false);
    expect(asks(flat, { typedAmount: 500_00, allocation: "principal_only" })).toBe(false);
  });

  it("is asked for again when another phone has just taken what was due", () => {
    const paid = loan("loan", "ana", {}, [payment("2027-02-15", 350_00)]);
    expect(proposalOf({ ...USUAL, offer: "due" }, replayFile(paid, "2027-02-15"))).toBeUndefined();
  });

  it("offers on any loan only what can be taken, and can say what it does", () => {
    holds(anyHistory, fc.nat(60), fc.integer({ min: 1, max: 5 }), ({ file, day }, wait, count) => {
      const paidOn = addDays(day, wait);
      const state = replayFile(file, paidOn);
      fc.pre(!state.closed);
      for (const offer of [...mainOffers(state), ...foldedOffers(state), "other", count]) {
        const line = lineFor(file, paidOn, { offer, typedAmount: Math.ceil(state.payoff / count) });
        expect(line, String(offer)).toMatch(/^(Pays|\$)/);
        if (offer === "due") expect(line).not.toContain("still due");
        if (offer === "payoff") expect(line).toBe("Pays off the loan.");
      }
    });
  });
});

describe("the line before Confirm", () => {
  const typed = (typedAmount, more = {}) => ({ offer: "other", typedAmount, ...more });
  const withFee = loan("loan", "ana", { lateCharges: { graceDays: 0, fee: { amount: 5_00 } } });

  it.each([
    ["Pays instalments 1 and 2.", flat, "2027-03-15", { offer: "due" }],
    ["Pays instalment 1; $325 is still due.", declining, "2027-03-15", { offer: "one" }],
    ["Pays only interest, on instalment 1.", pawned, "2027-02-14", { offer: "interest" }],
    ["Pays instalment 2; $1,000 is still due.", kept, "2027-03-14", { offer: "interest" }],
    ["Pays instalment 2; $1,000 is still due.", kept, "2027-03-16", { offer: "interest" }],
    ["Pays off the loan. “Pay off” would cost $50 less.", flat, "2027-01-15", { offer: 3 }],
    ["Pays instalment 1.", flat, "2027-02-01", { offer: "next" }],
    ["Pays instalments 1 to 3.", flat, "2027-02-15", { offer: 3 }],
    ["Pays only interest, on instalments 1 and 2; $500 is still due.", flat, "2027-03-15", { offer: "interest" }],
    ["Pays instalment 1; $5 goes to late charges.", withFee, "2027-02-20", { offer: "due" }],
    ["Pays part of instalment 1; $250 is still due.", flat, "2027-02-15", typed(100_00)],
    ["Pays instalment 1 and part of instalment 2; $200 is still due.", flat, "2027-03-15", typed(500_00)],
    ["Pays instalment 1 and part of instalment 2.", flat, "2027-02-15", typed(500_00, { surplus: "instalments" })],
    ["Pays instalment 1 and part of instalment 2.", fixed, "2027-02-15", typed(500_00)],
    [
      "Pays instalment 1; $150 lowers the principal, later instalments fall to $260.",
      declining,
      "2027-02-15",
      typed(500_00),
    ],
    [
      "$200 lowers the principal, later instalments fall to $280.",
      flat,
      "2027-01-15",
      { offer: "lower", typedAmount: 200_00 },
    ],
    [
      "Pays only principal, on instalment 1; $250 is still due.",
      flat,
      "2027-02-15",
      typed(100_00, { allocation: "principal_only" }),
    ],
    ["The amount must be more than zero.", flat, "2027-02-15", typed(0)],
    ["That is more than the client owes. The most you can take is $1,100.", flat, "2027-02-15", typed(1_100_01)],
    [
      "That is more than the principal left. The most you can take is $1,000.",
      flat,
      "2027-02-15",
      typed(1_000_01, { allocation: "principal_only" }),
    ],
  ])("%s", (line, file, day, choice) => expect(lineFor(file, day, choice as PayChoice)).toBe(line));
});
