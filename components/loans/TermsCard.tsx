import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, FoldOut, InfoRow } from "@/components/ui";
import { useBook } from "@/hooks/useBook";
import { useFormat } from "@/hooks/useFormat";
import { useWide } from "@/hooks/useWide";
import { termFacts } from "@/lib/loans/termFacts";
import type { Loan } from "@/shared/records";

export function TermsCard({ loan: { terms, handedOver } }: { loan: Loan }): ReactElement {
  const { t } = useTranslation();
  const facts = termFacts(terms, t, useFormat());
  const lender = useBook((book) => book.members.find((member) => member.id === handedOver?.memberId));
  const [, interest, method] = facts;
  return (
    <Card>
      <FoldOut title={t("loans.facts.title")} summary={`${interest.value} · ${method.value}`} initiallyOpen={useWide()}>
        {facts.map((fact) => (
          <InfoRow key={fact.label} {...fact} />
        ))}
        {lender && <InfoRow label={t("loans.hands.member")} value={lender.name} />}
        {handedOver && <InfoRow label={t("loans.hands.tender")} value={t(`documents.tender.${handedOver.tender}`)} />}
      </FoldOut>
    </Card>
  );
}
