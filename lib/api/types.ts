import type { Picture } from "@/lib/store/types";
import type { Change } from "@/shared/changes";
import type { Id, Language } from "@/shared/primitives";
import type {
  AuditPage,
  AuditQuery,
  Me,
  NewBusiness,
  NewDevice,
  PullPage,
  PushReply,
  RemoteConfig,
  SignedIn,
  TeamDevice,
} from "@/shared/protocol";
import type { Business } from "@/shared/records";

/** Every call of the server's API. Each throws an ApiError. */
export interface Api {
  config(signal?: AbortSignal): Promise<RemoteConfig>;
  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<SignedIn>;
  signOut(refreshToken: string): Promise<void>;

  me(signal?: AbortSignal): Promise<Me>;
  createBusiness(business: NewBusiness, signal?: AbortSignal): Promise<Me>;
  answerInvitation(businessId: Id, answer: "accept" | "decline"): Promise<Me>;
  rejoin(businessId: Id, memberId: Id, signal?: AbortSignal): Promise<Me>;
  deleteAccount(): Promise<void>;

  registerDevice(device: NewDevice, signal?: AbortSignal): Promise<void>;
  push(changes: readonly Change[], signal?: AbortSignal): Promise<PushReply>;
  pull(query: { since?: string; wait?: number }, signal?: AbortSignal): Promise<PullPage>;
  uploadPicture(key: Id, picture: Picture, signal?: AbortSignal): Promise<void>;
  picture(key: Id, signal?: AbortSignal): Promise<Picture>;

  audit(query: AuditQuery): Promise<AuditPage>;
  devices(): Promise<TeamDevice[]>;
  endDevice(deviceId: Id): Promise<void>;
  purchase(proof: string): Promise<Pick<Business, "plan" | "premiumUntil">>;
  /** Everything that the business has stored, as the bytes of a JSON file. */
  exportBook(): Promise<Uint8Array>;
  deleteBusiness(): Promise<void>;
}
