import { z } from "zod";
import { receiptPrefixSchema } from "@/shared/changes/loans";
import { emailSchema, idSchema, languageSchema, nameSchema, type Id, type Instant } from "@/shared/primitives";
import { settingsSchema, type Role } from "@/shared/records/business";

export const CODE_LENGTH = 6;

/** POST /auth/code → 204, whether or not the address is known. */
export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.default("en") });

/** POST /auth/sign-in → SignedIn. */
export const signInSchema = z.object({ email: emailSchema, code: z.string().regex(/^\d+$/).length(CODE_LENGTH) });

/** POST /auth/refresh → Tokens, and POST /auth/sign-out → 204. */
export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export interface Tokens {
  sessionToken: string;
  refreshToken: string;
}

export interface Membership {
  businessId: Id;
  businessName: string;
  memberId: Id;
  role: Role;
}

/** GET /me. Also the reply to POST /businesses and POST /invitations/:businessId/accept or /decline. */
export interface Me {
  user: { id: Id; email: string };
  /** Active ones only. */
  memberships: Membership[];
  invitations: Membership[];
}

export interface SignedIn extends Tokens {
  me: Me;
}

/** POST /businesses. The device makes the id, so sending it again makes no second business. */
export const newBusinessSchema = settingsSchema
  .pick({ name: true, currencySymbol: true, language: true, timeZone: true })
  .extend({ id: idSchema, ownerName: nameSchema });
export type NewBusiness = z.infer<typeof newBusinessSchema>;

/** POST /invitations/:businessId/rejoin → Me. The device names the member that its user was. */
export const rejoinSchema = z.object({ memberId: idSchema });

/** POST /devices → 204, or `prefixTaken` when another device of the business has that prefix. Safe to repeat. */
export const newDeviceSchema = z.object({
  id: idSchema,
  receiptPrefix: receiptPrefixSchema,
  label: z.string().trim().max(80),
});
export type NewDevice = z.infer<typeof newDeviceSchema>;

/** GET /devices → TeamDevice[], for the Owner. DELETE /devices/:id ends that phone's session. */
export interface TeamDevice extends NewDevice {
  memberId: Id;
  lastSyncAt?: Instant;
  signedIn: boolean;
}

/** POST /billing/purchase → { plan, premiumUntil }, once the server's verifier has vouched for the store's proof. */
export const purchaseSchema = z.object({ proof: z.string().min(1).max(20_000) });

/** GET /config, with no sign-in. */
export interface RemoteConfig {
  minVersion: string;
  maintenance: boolean;
  message: string;
  premiumContact: string;
}
