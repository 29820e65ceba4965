import { createContext } from "react";
import type { Format } from "@/shared/format";

export const FormatContext = createContext<Format | undefined>(undefined);
