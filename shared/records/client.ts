import { z } from "zod";
import { idSchema, nameSchema, type Id, type Instant, type Position } from "@/shared/primitives";

export const clientDetailsSchema = z.object({
  name: nameSchema,
  idNumber: z.string().trim().max(40).optional(),
  phone: z.string().trim().max(40).optional(),
  addressText: z.string().trim().max(300).optional(),
  areaId: idSchema.optional(),
  collectorId: idSchema.optional(),
  notes: z.string().trim().max(2000).optional(),
});
export type ClientDetails = z.infer<typeof clientDetailsSchema>;

/** Route positions start this far apart, so that moving a stop usually rewrites one client. */
export const ROUTE_ORDER_STEP = 1024;

export interface Client extends ClientDetails, Partial<Position> {
  type: "client";
  id: Id;
  routeOrder: number;
  createdBy: Id;
  createdAt: Instant;
  importId?: Id;
  deletedAt?: Instant;
}

/** One file brought in. Its clients and loans carry its id, so that it can be undone. */
export interface ImportBatch {
  type: "import";
  id: Id;
  fileName: string;
  clientCount: number;
  loanCount: number;
  createdAt: Instant;
  undoneAt?: Instant;
}
