import { createContext, useContext } from "react";
import type { Services } from "@/lib/services";

export const ServicesContext = createContext<Services>({});

export function useServices(): Services {
  return useContext(ServicesContext);
}
