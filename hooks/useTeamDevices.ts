import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { TeamDevice } from "@/shared/protocol";
import { useApi } from "./useApi";

const REFRESH_MS = 30_000;

function latestFirst(devices: TeamDevice[]): TeamDevice[] {
  return [...devices].sort((one, other) => (other.lastSyncAt ?? "").localeCompare(one.lastSyncAt ?? ""));
}

/** The team's phones, the one that synced last coming first. */
export function useTeamDevices(): UseQueryResult<TeamDevice[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["devices"],
    queryFn: () => api.devices(),
    select: latestFirst,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}
