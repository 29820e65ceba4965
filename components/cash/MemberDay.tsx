import { router } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SlipView } from "@/components/receipts/SlipView";
import { Button, Column, EmptyState, List, Row, Sheet, Text, TopCard } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import { cashDayOf, stateOf } from "@/lib/cash/cashDay";
import { closeSlipOf, headlineRows, nameOf } from "@/lib/cash/statement";
import type { CashRecords } from "@/lib/store/types";
import { can } from "@/shared/permissions";
import type { Day, Id } from "@/shared/primitives";
import type { CashEntry } from "@/shared/records";
import { CashEntrySheet } from "./CashEntrySheet";
import { CashLineRow } from "./CashLineRow";
import { CloseDaySheet, ConfirmHandInSheet } from "./CountSheets";
import { STATE_TONES } from "./dayLinks";
import { DayStatement } from "./DayStatement";
import { DoubledFloatNotice } from "./DoubledFloatNotice";
import { VoidEntrySheet } from "./VoidEntrySheet";

type SheetName = "float" | "expense" | "close" | "confirm" | "slip";

interface Props {
  records: CashRecords;
  memberId: Id;
  day: Day;
  picker: ReactElement;
}

export function MemberDay({ records, memberId, day, picker }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const book = useBook(({ business, members, clients, me }) => ({ business, members, clients, me }));
  const cashDay = useMemo(() => cashDayOf(records, memberId, day), [records, memberId, day]);
  const [sheet, setSheet] = useState<SheetName>();
  const [voiding, setVoiding] = useState<CashEntry>();

  const { closed } = cashDay;
  const state = stateOf(cashDay);
  const isOwner = can(book.me, "manage");
  const closeSheet = () => setSheet(undefined);
  const opens = (name: SheetName) => ({
    grow: true,
    onPress() {
      // With no day named the screen follows today, and a count typed across midnight would close the new day.
      if (name === "close" || name === "confirm") router.setParams({ day });
      setSheet(name);
    },
  });

  const header = (
    <Column gap={space.lg}>
      {picker}
      <TopCard
        title={nameOf(book.members, memberId)}
        status={{ label: t(`cash.state.${state}`), tone: STATE_TONES[state] }}
        amounts={headlineRows(cashDay, { t, format })}
      >
        <Row wrap>
          {(isOwner || day === today) && (
            <>
              <Button label={t("cash.add.float")} variant="secondary" small {...opens("float")} />
              <Button label={t("cash.add.expense")} variant="secondary" small {...opens("expense")} />
            </>
          )}
          {isOwner && closed?.close.confirmed && (
            <Button
              label={state === "counted" ? t("cash.confirm.recount") : t("cash.confirm.again")}
              variant="secondary"
              small
              {...opens("confirm")}
            />
          )}
        </Row>
        <Row wrap>
          {!closed && <Button label={t("cash.close.action")} icon="lock-closed-outline" {...opens("close")} />}
          {closed && (
            <Button label={t("cash.close.print")} icon="print-outline" variant="secondary" {...opens("slip")} />
          )}
          {isOwner && state === "closed" && (
            <Button label={t("cash.confirm.action")} icon="checkmark" {...opens("confirm")} />
          )}
        </Row>
      </TopCard>
      <DoubledFloatNotice cashDay={cashDay} onVoid={isOwner ? setVoiding : undefined} />
      <DayStatement cashDay={cashDay} />
      <Text variant="heading">{t("cash.lines.title")}</Text>
    </Column>
  );

  return (
    <>
      <List
        data={cashDay.lines}
        keyOf={(line) => line.id}
        header={header}
        renderItem={(line) => <CashLineRow line={line} when={format.time(line.at)} onVoid={setVoiding} />}
        empty={<EmptyState icon="wallet-outline" title={t("cash.lines.none")} message={t("cash.lines.noneHint")} />}
      />
      {(sheet === "float" || sheet === "expense") && (
        <CashEntrySheet kind={sheet} memberId={memberId} day={day} onClose={closeSheet} />
      )}
      {sheet === "close" && <CloseDaySheet cashDay={cashDay} onClose={closeSheet} />}
      {sheet === "confirm" && closed && (
        <ConfirmHandInSheet cashDay={cashDay} close={closed.close} onClose={closeSheet} />
      )}
      {sheet === "slip" && closed && (
        <Sheet visible title={t("cash.close.slip")} onClose={closeSheet}>
          <SlipView slip={closeSlipOf(cashDay, closed, book, { t, format })} />
        </Sheet>
      )}
      {voiding && <VoidEntrySheet entry={voiding} onClose={() => setVoiding(undefined)} />}
    </>
  );
}
