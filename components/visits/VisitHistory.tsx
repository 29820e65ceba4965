import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LatestFirst } from "@/components/clients/LatestFirst";
import { PendingMark } from "@/components/clients/PendingMark";
import { Column, Pill, Row, Section, Text } from "@/components/ui";
import { space } from "@/constants/theme";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useToday } from "@/hooks/useToday";
import type { VisitLine } from "@/lib/clients/history";
import { promiseText } from "./promiseText";

const PROMISE_TONES = { pending: "promise", kept: "success", broken: "danger", replaced: "muted" } as const;

export const VisitHistory = memo(function VisitHistory({ visits }: { visits: readonly VisitLine[] }) {
  const { t } = useTranslation();
  if (visits.length === 0) return null;
  return (
    <Section title={t("visits.history")} icon="walk">
      <LatestFirst items={visits} renderItem={(line) => <VisitRow key={line.visit.id} {...line} />} />
    </Section>
  );
});

function VisitRow({ visit, promise }: VisitLine): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const visitor = useBook((book) => book.members.find((member) => member.id === visit.createdBy)?.name);

  return (
    <Column gap={space.xs}>
      <Row between wrap>
        <Text variant="strong">{t(`visits.outcome.${visit.outcome}`)}</Text>
        <PendingMark id={visit.id} />
      </Row>
      <Text variant="small">{[format.day(visit.day), visitor].filter(Boolean).join(" · ")}</Text>
      {visit.note ? <Text>{visit.note}</Text> : null}
      {promise && (
        <Row between wrap>
          <Text tone="promise">{promiseText(promise, today, t, format)}</Text>
          <Pill label={t(`visits.promise.${promise.status}`)} tone={PROMISE_TONES[promise.status]} />
        </Row>
      )}
    </Column>
  );
}
