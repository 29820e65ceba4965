import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { List, Notice, Text } from "@/components/ui";
import { useBookInView } from "@/hooks/useBookInView";
import { useFormat } from "@/hooks/useFormat";
import { useTeamDevices } from "@/hooks/useTeamDevices";
import { useToday } from "@/hooks/useToday";
import { stopsOfEach, tallyOf, unroutedStops } from "@/lib/route";
import type { Id } from "@/shared/primitives";
import type { Member } from "@/shared/records";
import { AreaSection } from "./AreaSection";
import { HandOverSheet } from "./HandOverSheet";
import { RouteCard } from "./RouteCard";

interface Props {
  onAssign(clientIds: Id[]): void;
  onInvite(): void;
}

export function RouteList({ onAssign, onInvite }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const book = useBookInView(({ clients, loans, members }) => ({ clients, loans, members }));
  const devices = useTeamDevices().data;
  const [handingOver, setHandingOver] = useState<Member>();

  const unrouted = useMemo(() => unroutedStops(book, today), [book, today]);
  const routes = useMemo(() => {
    // A collector who has left stays until their route is handed over.
    const collectors = book.members.filter(
      ({ role, active, areaIds, userId }) => role === "collector" && (active || (userId && areaIds.length > 0)),
    );
    return stopsOfEach(book, today, collectors).map((stops, at) => ({ member: collectors[at], tally: tallyOf(stops) }));
  }, [book, today]);

  return (
    <>
      <List
        columns
        data={routes}
        keyOf={({ member }) => member.id}
        renderItem={(route) => (
          <RouteCard {...route} devices={devices} onHandOver={() => setHandingOver(route.member)} />
        )}
        extraData={devices}
        header={
          <>
            {routes.length > 0 && unrouted.length > 0 && (
              <Notice
                tone="warning"
                title={t("team.unrouted", { count: unrouted.length })}
                message={t("team.unroutedHint", { amount: format.money(tallyOf(unrouted).expected) })}
                action={{
                  label: t("team.assignThem"),
                  onPress: () => onAssign(unrouted.map(({ client }) => client.id)),
                }}
              />
            )}
            <AreaSection />
            <Text variant="label" role="heading" aria-level={2}>
              {t("team.route.title")}
            </Text>
          </>
        }
        empty={
          <Notice
            tone="muted"
            message={t("team.route.empty")}
            action={{ label: t("team.member.invite"), onPress: onInvite }}
          />
        }
      />
      {handingOver && <HandOverSheet from={handingOver} onClose={() => setHandingOver(undefined)} />}
    </>
  );
}
