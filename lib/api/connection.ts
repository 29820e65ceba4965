import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from "axios";
import { CONFIG_HEADER, ERROR_STATUS, type ErrorCode, type Tokens } from "@/shared/protocol";
import { ApiError, isApiError } from "./errors";

/** A call, and what its reply must be like: a hotspot's login page also answers 200. */
export interface Call extends AxiosRequestConfig {
  expects: "json" | "image" | "nothing";
}

export interface TokenKeeper {
  current(): Tokens | undefined;
  /** Resolves once the new pair would outlive a crash. */
  replace(old: Tokens, renewed: Tokens): Promise<void>;
  /** The server will take these tokens no more. */
  refused(tokens: Tokens, why: "sessionExpired" | "sessionEnded"): void;
}

const DEFAULT_TIMEOUT_MS = 20_000;

function hasType({ headers }: AxiosResponse, type: string): boolean {
  return String(headers["content-type"]).includes(type);
}

function errorOf(response: AxiosResponse): ApiError {
  const { data, status, headers, config } = response;
  const inBytes = config.responseType === "arraybuffer" && hasType(response, "json");
  const named: ErrorCode = (inBytes ? JSON.parse(new TextDecoder().decode(data)) : data)?.error;
  // Only the server's own word can end a session: a proxy's 401 or 403 means "later".
  const code = ERROR_STATUS[named] === status ? named : status === ERROR_STATUS.tooLarge ? "tooLarge" : "unavailable";
  return new ApiError(code, Number(headers["retry-after"]) * 1000 || undefined);
}

/** What a reply gave away about the remote config. */
export type ConfigNews = "maintenance" | "changed";

/** Carries calls to the server, and renews the session token when it runs out. */
export class Connection {
  private readonly renewals = new WeakMap<Tokens, Promise<Tokens>>();
  private configChangedAt = new Date(0).toISOString();

  constructor(
    private readonly http: AxiosInstance,
    private readonly tokens: TokenKeeper,
    private readonly onConfigNews: (news: ConfigNews) => void,
  ) {}

  async anonymous<Data>({ expects, ...request }: Call): Promise<AxiosResponse<Data>> {
    const response = await this.http
      .request({ timeout: DEFAULT_TIMEOUT_MS, validateStatus: null, ...request })
      .catch(() => undefined);
    if (!response?.status) throw new ApiError("offline");
    if (response.status >= 300) {
      const error = errorOf(response);
      if (error.code === "maintenance") this.onConfigNews("maintenance");
      throw error;
    }
    if (expects === "nothing" ? response.status !== 204 : !hasType(response, expects)) throw new ApiError("offline");
    const configChangedAt = response.headers[CONFIG_HEADER.toLowerCase()];
    if (configChangedAt) {
      this.configChangedAt = configChangedAt;
      this.onConfigNews("changed");
    }
    return response;
  }

  async signedIn<Data>(call: Call): Promise<AxiosResponse<Data>> {
    const send = ({ sessionToken }: Tokens) =>
      this.anonymous<Data>({
        ...call,
        headers: { ...call.headers, Authorization: `Bearer ${sessionToken}`, [CONFIG_HEADER]: this.configChangedAt },
      });
    let tokens = this.tokens.current();
    if (!tokens) throw new ApiError("sessionExpired");
    try {
      try {
        return await send(tokens);
      } catch (error) {
        if (!isApiError(error, "unauthorized")) throw error;
        tokens = await this.renewOnce(tokens);
        return await send(tokens);
      }
    } catch (error) {
      for (const why of ["sessionExpired", "sessionEnded"] as const) {
        if (isApiError(error, why)) this.tokens.refused(tokens, why);
      }
      throw error;
    }
  }

  /** Calls that meet the same stale token share one renewal. */
  private renewOnce(old: Tokens): Promise<Tokens> {
    const renewal = this.renewals.get(old) ?? this.renew(old);
    this.renewals.set(old, renewal);
    renewal.catch(() => this.renewals.delete(old));
    return renewal;
  }

  private async renew(old: Tokens): Promise<Tokens> {
    const data = { refreshToken: old.refreshToken };
    const reply = await this.anonymous<Tokens>({ method: "POST", url: "/auth/refresh", data, expects: "json" });
    await this.tokens.replace(old, reply.data);
    return reply.data;
  }
}
