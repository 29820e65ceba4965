import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Column, ProgressBar, Row, Text } from "@/components/ui";
import { useFormat } from "@/hooks/useFormat";
import type { Tally } from "@/lib/route";
import { isWorking } from "@/shared/permissions";
import type { TeamDevice } from "@/shared/protocol";
import type { Member } from "@/shared/records";
import { LastSync } from "./MemberFacts";
import { MemberHeading } from "./MemberHeading";

interface Props {
  member: Member;
  tally: Tally;
  devices?: TeamDevice[];
  onHandOver(): void;
}

export function RouteCard({ member, tally, devices, onHandOver }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { done, stops, collected, expected } = tally;
  const visited = t("team.route.visited", { done, stops });
  const named = (label: string) => ({ label, accessibilityLabel: `${label}: ${member.name}` });

  const actions = (
    <>
      {isWorking(member) && (
        <Button
          small
          grow
          variant="secondary"
          icon="navigate-outline"
          {...named(t("team.route.open"))}
          onPress={() => router.push({ pathname: "/route", params: { collectorId: member.id } })}
        />
      )}
      {member.areaIds.length > 0 && (
        <Button
          small
          grow
          variant="secondary"
          icon="swap-horizontal"
          {...named(t("team.route.handOver"))}
          onPress={onHandOver}
        />
      )}
    </>
  );
  return (
    <Card white actions={(isWorking(member) || member.areaIds.length > 0) && actions}>
      <MemberHeading member={member} />
      {stops === 0 ? (
        <Text variant="small">{t("team.route.noStops")}</Text>
      ) : (
        <Column gap={6}>
          <ProgressBar value={done / stops} label={visited} tone="success" />
          <Row wrap between gap={2}>
            <Text variant="small">{visited}</Text>
            <Text variant="small" tone="ink">
              {t("route.someOf", { some: format.money(collected), all: format.money(expected) })}
            </Text>
          </Row>
        </Column>
      )}
      {/* The figures above are only as fresh as this. */}
      {isWorking(member) && <LastSync memberId={member.id} devices={devices} />}
    </Card>
  );
}
