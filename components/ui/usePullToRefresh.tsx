import type { ReactElement } from "react";
import { Platform, RefreshControl, type RefreshControlProps } from "react-native";
import { colors } from "@/constants/theme";
import { useOneAtATime } from "@/hooks/useOneAtATime";

export function usePullToRefresh(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { run, running } = useOneAtATime();
  if (!onRefresh || Platform.OS === "web") return undefined;
  return (
    <RefreshControl
      refreshing={running}
      onRefresh={() => void run(onRefresh)}
      tintColor={colors.ink}
      colors={[colors.ink]}
    />
  );
}
