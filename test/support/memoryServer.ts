import type { AxiosAdapter, InternalAxiosRequestConfig } from "axios";
import type { Picture } from "@/lib/store/types";
import {
  ERROR_STATUS,
  inBrief,
  pushSchema,
  type ErrorCode,
  type RemoteConfig,
  type TeamDevice,
} from "@/shared/protocol";
import { NEW_BUSINESS, type Business } from "@/shared/records";
import { FIXED_CODE, FIXED_MEMBERS, meOf, signedInAs } from "./fixedSignIn";
import { MemorySync } from "./memorySync";

/** The API in memory, for one business with a fixed Owner, collector and viewer. A TestDevice takes it as its server. */
export class MemoryServer {
  readonly url = "";
  readonly mailbox = { latestCode: () => FIXED_CODE };
  readonly sync = new MemorySync();
  readonly config: RemoteConfig = { minVersion: "0.0.0", maintenance: false, message: "", premiumContact: "" };
  readonly owner = FIXED_MEMBERS.owner as { email: string; id: string };
  readonly collector = FIXED_MEMBERS.collector as typeof this.owner;
  readonly viewer = FIXED_MEMBERS.viewer as typeof this.owner;
  private readonly pictures = new Map<string, Picture>();
  private readonly devices = new Map<string, TeamDevice>();

  constructor(business: Partial<Business> = {}) {
    const usual = { name: "Test Lending", currencySymbol: "$", language: "en", timeZone: "America/Bogota" } as const;
    this.sync.put([{ ...NEW_BUSINESS, id: "business", ...usual, ...business }, ...Object.values(FIXED_MEMBERS)]);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const aborted = new Promise<never>(
      (_, reject) => config.params?.wait && config.signal?.addEventListener("abort", reject),
    );
    const answer = await Promise.race([this.answer(config), aborted]);
    const reply = (status: number, data: unknown, type = "application/json") => {
      return { status, statusText: "", data, headers: { "content-type": type }, config };
    };
    if (answer === undefined) return reply(204, "");
    if (typeof answer === "string") return reply(ERROR_STATUS[answer], this.body(config, { error: answer }));
    return "bytes" in answer ? reply(200, answer.bytes, answer.type) : reply(200, this.body(config, answer));
  };

  private body({ responseType }: InternalAxiosRequestConfig, value: unknown) {
    return responseType === "arraybuffer" ? Buffer.from(JSON.stringify(value)) : JSON.stringify(value);
  }

  private async answer({ method, url, data, params, headers }): Promise<Picture | object | ErrorCode | undefined> {
    const call = `${method.toUpperCase()} ${url}`;
    const body = typeof data === "string" ? JSON.parse(data) : data;
    const { book, audit } = this.sync;
    const business = await book.business();

    if (call === "GET /config") return this.config;
    if (call === "POST /auth/code" || call === "POST /auth/sign-out") return undefined;
    if (call === "POST /auth/sign-in") {
      const known = book.all("member").find(({ email }) => email === body.email);
      return known?.userId && body.code === FIXED_CODE ? signedInAs(known, business) : "wrongCode";
    }

    const member = book.all("member").find(({ id }) => headers.Authorization === `Bearer ${id}`);
    if (!member) return "sessionExpired";
    if (call === "GET /me" || call.endsWith("/rejoin")) return meOf(member, business);
    if (call === "POST /media") return this.config.maintenance ? "maintenance" : this.keepPicture(Buffer.from(body));
    if (call === "POST /sync/push") {
      if (this.config.maintenance) return "maintenance";
      return pushSchema.safeParse(body).success
        ? inBrief(await this.sync.push(member.id, pushSchema.parse(body).changes))
        : "malformed";
    }

    if (!member.active) return "membershipEnded";
    if (call === "GET /sync/pull") return this.sync.pull(member.id, params.since, params.wait);
    if (call.startsWith("GET /media/")) return this.pictures.get(url.split("/").pop()) ?? "notFound";
    if (call === "GET /devices") return [...this.devices.values()];
    if (call === "POST /devices") {
      if ((this.devices.get(body.receiptPrefix)?.id ?? body.id) !== body.id) return "prefixTaken";
      this.devices.set(body.receiptPrefix, { ...body, memberId: member.id, signedIn: true });
      return undefined;
    }
    if (call === "GET /audit") {
      const asked = ["loanId", "clientId", "memberId"].filter((field) => params[field]);
      return { entries: audit.filter((entry) => asked.every((field) => entry[field] === params[field])).reverse() };
    }
    return "notFound";
  }

  private keepPicture(form: Buffer) {
    const parts = /name="key"\r\n\r\n(.+?)\r\n.*?Content-Type: (.+?)\r\n\r\n(.*)\r\n--.+--\r\n$/s;
    const [, key, type, bytes] = parts.exec(form.toString("latin1"));
    this.pictures.set(key, { type: type as Picture["type"], bytes: Buffer.from(bytes, "latin1") });
    return { key };
  }
}
