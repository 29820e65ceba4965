import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Row, Screen, Tabs } from "@/components/ui";
import { space } from "@/constants/theme";
import type { Id } from "@/shared/primitives";
import { AssignSheet } from "./AssignSheet";
import { ClientPicker } from "./ClientPicker";
import { MemberList } from "./MemberList";
import { MemberSheet } from "./MemberSheet";
import { RouteList } from "./RouteList";

const TABS = ["routes", "clients", "members"] as const;
const NOBODY: ReadonlySet<Id> = new Set();

export function TeamScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find((name) => name === params.tab) ?? "routes";
  const [selected, setSelected] = useState(NOBODY);
  const [unroutedOnly, setUnroutedOnly] = useState(false);
  const [sheet, setSheet] = useState<"assign" | "invite">();
  const closeSheet = (): void => setSheet(undefined);

  function showUnrouted(clientIds: Id[]): void {
    setSelected(new Set(clientIds));
    setUnroutedOnly(true);
    router.setParams({ tab: "clients" });
  }

  const footers = {
    routes: undefined,
    clients: selected.size > 0 && (
      <Row>
        <Button variant="secondary" label={t("team.assign.clear")} onPress={() => setSelected(NOBODY)} />
        <Button grow label={t("team.assign.open", { count: selected.size })} onPress={() => setSheet("assign")} />
      </Row>
    ),
    members: <Button icon="person-add-outline" label={t("team.member.invite")} onPress={() => setSheet("invite")} />,
  };
  return (
    <Screen title={t("team.title")} scroll={false} footer={footers[tab]}>
      <View style={styles.tabs}>
        <Tabs
          options={TABS.map((value) => ({ value, label: t(`team.tabs.${value}`) }))}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
      </View>
      {tab === "routes" && <RouteList onAssign={showUnrouted} onInvite={() => setSheet("invite")} />}
      {tab === "clients" && (
        <ClientPicker
          selected={selected}
          onSelect={setSelected}
          unroutedOnly={unroutedOnly}
          onUnroutedOnly={setUnroutedOnly}
        />
      )}
      {tab === "members" && <MemberList />}
      {sheet === "assign" && (
        <AssignSheet clientIds={[...selected]} onAssigned={() => setSelected(NOBODY)} onClose={closeSheet} />
      )}
      {sheet === "invite" && <MemberSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
