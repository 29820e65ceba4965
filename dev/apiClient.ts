import { randomBytes } from "node:crypto";
import { CHANGE_VERSION, type BodyOf, type ChangeName, type ChangeOf } from "@/shared/changes";
import type { Id } from "@/shared/primitives";
import {
  BUSINESS_HEADER,
  MAX_CHANGES_PER_PUSH,
  unpackPage,
  type Me,
  type NewBusiness,
  type PackedPage,
  type PullPage,
  type PushReply,
  type PushResult,
  type SignedIn,
  type Tokens,
} from "@/shared/protocol";
import type { Mailbox } from "./mailbox";

// A plain client of the API, with no store or queue, for seeding data and for tests.

export interface Site {
  url: string;
  mailbox: Pick<Mailbox, "latestCode">;
}

export interface Reply<Body> {
  status: number;
  /** Parsed if it is JSON, else the bytes. */
  body: Body;
  headers: Headers;
}

type Call = <Body>(
  method: string,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
) => Promise<Reply<Body>>;

export interface User {
  email: string;
  userId: Id;
  tokens: Tokens;
  me: Me;
  call: Call;
}

export interface Actor extends User {
  businessId: Id;
  memberId: Id;
  push(changes: { id: Id }[]): Promise<PushResult[]>;
  /** Throws unless every change is accepted. */
  save(changes: { id: Id }[]): Promise<void>;
  /** Every page up to the present. */
  pull(since?: string): Promise<Pick<PullPage, "records" | "droppedClientIds" | "cursor"> & { pages: PullPage[] }>;
}

/** As long and as random as a device's. */
export function newId(): Id {
  return randomBytes(16).toString("base64url").slice(0, 21);
}

export function change<Name extends ChangeName>(
  name: Name,
  body: BodyOf<Name>,
  envelope: Partial<Pick<ChangeOf<Name>, "id" | "at" | "position">> = {},
): ChangeOf<Name> {
  return { id: newId(), v: CHANGE_VERSION, name, at: new Date().toISOString(), body, ...envelope };
}

/** A body that is text or a form is sent as it is. */
export function callerOf({ url }: Pick<Site, "url">): Call {
  return async (method, path, body, headers) => {
    const isForm = body instanceof FormData;
    const response = await fetch(url + path, {
      method,
      headers: { ...(body !== undefined && !isForm && { "Content-Type": "application/json" }), ...headers },
      body: isForm || typeof body === "string" ? body : JSON.stringify(body),
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const content = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: content };
  };
}

async function succeeded<Body>(pending: Promise<Reply<Body>>): Promise<Body> {
  const { status, body } = await pending;
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export async function signIn(site: Site, email: string): Promise<User> {
  const anonymous = callerOf(site);
  await succeeded(anonymous("POST", "/auth/code", { email }));
  const code = site.mailbox.latestCode(email);
  const { me, ...tokens } = await succeeded(anonymous<SignedIn>("POST", "/auth/sign-in", { email, code }));
  const call: Call = (method, path, body, headers) =>
    anonymous(method, path, body, { Authorization: `Bearer ${tokens.sessionToken}`, ...headers });
  return { email: me.user.email, userId: me.user.id, tokens, me, call };
}

/** The user within one of the businesses in `user.me`. */
export function actAs(user: User, businessId: Id): Actor {
  const membership = user.me.memberships.find((each) => each.businessId === businessId);
  if (!membership) throw new Error(`${user.email} is not a member of ${businessId}.`);
  const call: Call = (method, path, body, headers) =>
    user.call(method, path, body, { [BUSINESS_HEADER]: businessId, ...headers });

  async function push(all: { id: Id }[]): Promise<PushResult[]> {
    const results: PushResult[] = [];
    for (let from = 0; from < all.length; from += MAX_CHANGES_PER_PUSH) {
      const changes = all.slice(from, from + MAX_CHANGES_PER_PUSH);
      results.push(...(await succeeded(call<PushReply>("POST", "/sync/push", { changes }))).results);
    }
    return results;
  }

  return {
    ...user,
    businessId,
    memberId: membership.memberId,
    call,
    push,
    async save(changes) {
      const results = await push(changes);
      const failed = results.findIndex((result) => result.status !== "accepted");
      if (failed >= 0) throw new Error(`${JSON.stringify(results[failed])} for ${JSON.stringify(changes[failed])}`);
    },
    async pull(since) {
      let cursor = since ?? "";
      const pages: PullPage[] = [];
      for (let more = true; more;) {
        const page = unpackPage(await succeeded(call<PackedPage>("GET", `/sync/pull?since=${cursor}`)));
        pages.push(page);
        ({ cursor, more } = page);
      }
      const droppedClientIds = pages.flatMap((page) => page.droppedClientIds);
      return { pages, cursor, droppedClientIds, records: pages.flatMap((page) => page.records) };
    },
  };
}

export async function createBusiness(user: User, settings: Partial<NewBusiness> = {}): Promise<Actor> {
  const business: NewBusiness = {
    id: newId(),
    name: "Test Lending",
    ownerName: "Olga Owner",
    currencySymbol: "$",
    language: "en",
    timeZone: "America/Bogota",
    ...settings,
  };
  return actAs({ ...user, me: await succeeded(user.call<Me>("POST", "/businesses", business)) }, business.id);
}

/** Invites them, signs them in and accepts. */
export async function addMember(site: Site, owner: Actor, member: BodyOf<"member.invite">): Promise<Actor> {
  await owner.save([change("member.invite", member)]);
  const user = await signIn(site, member.email);
  const me = await succeeded(user.call<Me>("POST", `/invitations/${owner.businessId}/accept`));
  return actAs({ ...user, me }, owner.businessId);
}
