import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuickPaySheet } from "@/components/pay/QuickPaySheet";
import { Screen } from "@/components/ui";
import { NoPaymentSheet } from "@/components/visits/NoPaymentSheet";
import { useDayRoute } from "@/hooks/useDayRoute";
import { useFormat } from "@/hooks/useFormat";
import type { Stop } from "@/lib/route";
import { AboutClientSheet } from "./AboutClientSheet";
import { RouteStops } from "./RouteStops";
import type { StopAction } from "./StopCard";

export function RouteScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState<{ action: StopAction; stop: Stop }>();
  // A closing sheet hands the focus back to the card that opened it, which must not have been recycled meanwhile.
  const route = useDayRoute(open !== undefined);
  const act = useCallback((action: StopAction, stop: Stop) => setOpen({ action, stop }), []);
  const close = useCallback(() => setOpen(undefined), []);

  return (
    <Screen title={t("route.title")} subtitle={format.longDay(route.today)} scroll={false}>
      <RouteStops route={route} onAction={act} />
      <QuickPaySheet loanId={open?.action === "pay" ? open.stop.id : null} onClose={close} />
      {open?.action === "noPayment" && <NoPaymentSheet stop={open.stop} stops={route.stops} onClose={close} />}
      {open?.action === "more" && <AboutClientSheet client={open.stop.client} onClose={close} />}
    </Screen>
  );
}
