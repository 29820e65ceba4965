import type { StoreApi } from "zustand/vanilla";
import type { Api } from "@/lib/api/types";
import type { StorageFault } from "@/lib/store/errors";
import type { BookStore, Picture } from "@/lib/store/types";
import type { SyncStatus } from "@/lib/sync/types";
import type { Id, Language } from "@/shared/primitives";
import type { Me, NewBusiness, RemoteConfig } from "@/shared/protocol";

export type SessionPhase =
  | "starting"
  | "signedOut"
  | "noBusiness"
  /** The first copy of the book is on its way, and not every open loan is here yet. */
  | "copying"
  | "ready"
  /** Another browser tab holds the store. */
  | "otherTab"
  | "failed";

export type SessionEnd = "sessionExpired" | "sessionEnded" | "membershipEnded";

export interface AppConfig extends RemoteConfig {
  updateRequired: boolean;
}

export interface SessionState {
  phase: SessionPhase;
  me?: Me;
  businessId?: Id;
  /** Why the user is back at Sign-in or Setup without having asked. */
  ended?: SessionEnd;
  failure?: StorageFault;
  /** Set while the phase is `ready`. */
  store?: BookStore;
  api: Api;
  sync: SyncStatus;
  config: AppConfig;
}

export interface SessionActions {
  start(): Promise<void>;
  /** Ends all background work. Nothing is written afterwards. */
  stop(): Promise<void>;
  /** The user is back in the app. */
  wake(): void;
  retry(): Promise<void>;
  /** Takes the store from the browser tab that holds it. */
  takeOver(): Promise<void>;

  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  refreshMe(): Promise<void>;
  createBusiness(business: Omit<NewBusiness, "id">, logo?: Picture): Promise<void>;
  acceptInvitation(businessId: Id): Promise<void>;
  declineInvitation(businessId: Id): Promise<void>;
  switchBusiness(businessId: Id): Promise<void>;
  /** Wipes the user's books from the device, and keeps their unsent changes for their next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  deleteBusiness(): Promise<void>;

  /** Sends and fetches everything now. It does not throw: `sync` says how it went. */
  syncNow(): Promise<void>;
  refreshConfig(): Promise<void>;
}

export type Session = StoreApi<SessionState & SessionActions>;
