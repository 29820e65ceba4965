import { router } from "expo-router";
import type { Tone } from "@/constants/theme";
import type { CashDayState } from "@/lib/cash/cashDay";
import type { Day, Id } from "@/shared/primitives";

export const STATE_TONES: Record<CashDayState, Tone> = {
  open: "info",
  closed: "warning",
  confirmed: "success",
  counted: "success",
};

export function openCashDay({ memberId, day }: { memberId: Id; day: Day }): void {
  router.push({ pathname: "/cash", params: { memberId, day } });
}
