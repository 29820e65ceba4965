import { useDecisions } from "./useDecisions";

export function useDecisionCount(): number {
  return useDecisions().length;
}
