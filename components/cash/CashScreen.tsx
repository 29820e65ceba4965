import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState, LoadingState, Screen } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useBookQuery } from "@/hooks/useBookQuery";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { readCashOfDay } from "@/lib/cash/cashDay";
import { can } from "@/shared/permissions";
import { daySchema } from "@/shared/primitives";
import { CashGate } from "./CashGate";
import { DayPicker } from "./DayPicker";
import { MemberDay } from "./MemberDay";
import { TeamDay } from "./TeamDay";

export function CashScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CashGate title={t("cash.title")}>
      <DaysCash />
    </CashGate>
  );
}

function DaysCash(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const params = useLocalSearchParams<{ memberId?: string; day?: string }>();
  const asked = daySchema.safeParse(params.day).data;
  const day = asked && asked < today ? asked : today;
  // An Owner with a team starts from everyone's day. Anyone else has only their own.
  const memberId = useBook(({ me, members }) => {
    const hasTeam = members.some((member) => member.id !== me.id && member.role !== "viewer");
    if (!can(me, "manage")) return me.id;
    return members.find((member) => member.id === params.memberId)?.id ?? (hasTeam ? undefined : me.id);
  });
  const { data, error, refetch } = useBookQuery(
    ["cashOfDay", day],
    async (store) => ({ day, records: await readCashOfDay(store, day) }),
    { keepPrevious: true },
  );
  const picker = <DayPicker day={day} today={today} onChange={(picked) => router.setParams({ day: picked })} />;

  return (
    <Screen
      title={t("cash.title")}
      subtitle={format.longDay(day)}
      back={memberId && memberId === params.memberId ? "/cash" : undefined}
      scroll={false}
    >
      {!data && (error ? <ErrorState onRetry={refetch} /> : <LoadingState />)}
      {data && memberId && <MemberDay {...data} memberId={memberId} picker={picker} />}
      {data && !memberId && <TeamDay {...data} picker={picker} />}
    </Screen>
  );
}
