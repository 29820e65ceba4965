import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { isWorking } from "@/shared/permissions";
import type { TeamDevice } from "@/shared/protocol";
import { useApi } from "./useApi";
import { useBook } from "./useBook";

const REFRESH_MS = 15_000;

function latestFirst(devices: TeamDevice[]): TeamDevice[] {
  return [...devices].sort((one, other) => (other.lastSyncAt ?? "").localeCompare(one.lastSyncAt ?? ""));
}

/** The team's phones, the one that synced last coming first. */
export function useTeamDevices(): UseQueryResult<TeamDevice[]> {
  const api = useApi();
  return useQuery({
    queryKey: ["devices", useBook((book) => book.members.filter(isWorking).length)],
    placeholderData: keepPreviousData,
    queryFn: () => api.devices(),
    select: latestFirst,
    enabled: useIsFocused(),
    refetchInterval: REFRESH_MS,
  });
}
