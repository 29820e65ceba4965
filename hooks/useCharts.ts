import { useQuery } from "@tanstack/react-query";

type Charts = Pick<typeof import("react-native-gifted-charts"), "BarChart" | "PieChart">;

/** The library is large, so Home shows its figures first and draws when it has arrived. */
export function useCharts(): Charts | undefined {
  return useQuery({
    queryKey: ["charts"],
    queryFn: async (): Promise<Charts> => {
      const { BarChart, PieChart } = await import("react-native-gifted-charts");
      return { BarChart, PieChart };
    },
    staleTime: Infinity,
  }).data;
}
