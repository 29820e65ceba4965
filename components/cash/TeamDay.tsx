import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Avatar,
  Card,
  Column,
  Icon,
  InsetAmounts,
  List,
  ListRow,
  Pill,
  Row,
  Section,
  Text,
  TopCard,
} from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { cashDayOf, stateOf } from "@/lib/cash/cashDay";
import { headlineRows, nameOf, teamRows } from "@/lib/cash/statement";
import type { CashRecords } from "@/lib/store/types";
import { can, isWorking } from "@/shared/permissions";
import type { Day } from "@/shared/primitives";
import { openCashDay, STATE_TONES } from "./dayLinks";

const UNCONFIRMED_SHOWN = 20;

interface Props {
  records: CashRecords;
  day: Day;
  picker: ReactElement;
}

export function TeamDay({ records, day, picker }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const members = useBook((book) => book.members);
  const days = useMemo(
    () =>
      members
        .map((member) => ({ member, cashDay: cashDayOf(records, member.id, day) }))
        .filter(
          ({ member, cashDay }) =>
            cashDay.closed || cashDay.lines.length > 0 || (isWorking(member) && can(member, "collect")),
        )
        .sort((a, b) => (a.member.role + a.member.name).localeCompare(b.member.role + b.member.name)),
    [members, records, day],
  );
  const collectorsDays = days.flatMap(({ member, cashDay }) => (can(member, "manage") ? [] : cashDay));
  const unconfirmed = useBook((book) => book.unconfirmedCloses);
  const otherDays = unconfirmed.filter((close) => close.day !== day).slice(0, UNCONFIRMED_SHOWN);

  return (
    <List
      columns
      data={days}
      keyOf={({ member }) => member.id}
      header={
        <Column gap={space.lg}>
          {picker}
          {collectorsDays.length > 1 && (
            <TopCard title={t("cash.team.title")} amounts={teamRows(collectorsDays, { t, format })} />
          )}
        </Column>
      }
      renderItem={({ member, cashDay }) => (
        <Card white onPress={() => openCashDay(cashDay)}>
          <Row>
            <Avatar name={member.name} />
            <Column grow>
              <Text variant="strong">{member.name}</Text>
            </Column>
            <Pill label={t(`cash.state.${stateOf(cashDay)}`)} tone={STATE_TONES[stateOf(cashDay)]} />
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Row>
          <InsetAmounts amounts={headlineRows(cashDay, { t, format })} />
        </Card>
      )}
      footer={
        otherDays.length > 0 ? (
          <Section title={t("cash.confirm.waiting")} icon="hourglass-outline">
            {otherDays.map((close) => (
              <ListRow
                key={close.id}
                title={nameOf(members, close.memberId)}
                subtitle={format.day(close.day)}
                value={format.money(close.counted)}
                onPress={() => openCashDay(close)}
              />
            ))}
          </Section>
        ) : undefined
      }
    />
  );
}
