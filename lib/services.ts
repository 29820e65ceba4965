import type { ComponentType } from "react";
import type { PrinterLink } from "@/lib/printer/link";

/** What a store hands over for a purchase. Only the server's verifier decides what it is worth. */
export interface Purchase {
  proof: string;
}

/** An app store's own billing. */
export interface Billing {
  /** Undefined when the buyer backs out. */
  purchase(): Promise<Purchase | undefined>;
  /** Undefined when this store account has bought nothing. */
  restore(): Promise<Purchase | undefined>;
  /** `price` is for a month, as the store words it. */
  status(): Promise<{ subscribed: boolean; price: string }>;
}

/** The banner that free businesses see. */
export type AdSlot = ComponentType;

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  loanId?: string;
}

export interface PushChannel {
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

/** What an entry point hands to the app. It works with any of them left out. */
export interface Services {
  billing?: Billing;
  AdSlot?: AdSlot;
  pushChannel?: PushChannel;
  printer?: PrinterLink;
}
