import type { ReactElement } from "react";
import { Columns, InfoRow, Section, StatCard, StatGrid, type IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { useDocumentContext } from "@/hooks/useDocumentContext";
import { collectedFigures, summaryLists } from "@/lib/documents/reports/collectionFacts";
import type { CollectionSummary } from "@/lib/documents/reports/collections";

interface Props {
  summary: CollectionSummary;
}

/** For collected, principal and interest. */
const MAIN_LOOKS: { icon: IconName; tone: Tone }[] = [
  { icon: "cash-outline", tone: "success" },
  { icon: "wallet-outline", tone: "ink" },
  { icon: "trending-up", tone: "info" },
];
const OTHER_LOOK = { icon: "alert-circle-outline", tone: "warning" } as const;

export function CollectedCards({ summary }: Props): ReactElement {
  const context = useDocumentContext("member");
  const { t, format } = context;
  const count = summary.totals.paymentCount;
  const payments = t("reports.collections.count", { count, number: format.number(count) });
  return (
    <StatGrid>
      {collectedFigures(context, summary).map(({ label, value }, index) => (
        <StatCard
          key={label}
          label={label}
          value={value}
          hint={index === 0 ? payments : undefined}
          {...(MAIN_LOOKS[index] ?? OTHER_LOOK)}
        />
      ))}
    </StatGrid>
  );
}

export function SummaryLists({ summary }: Props): ReactElement {
  return (
    <Columns>
      {summaryLists(useDocumentContext("member"), summary).map(({ title, facts }) => (
        <Section key={title} title={title}>
          {facts.map((fact) => (
            <InfoRow key={fact.label} {...fact} />
          ))}
        </Section>
      ))}
    </Columns>
  );
}
