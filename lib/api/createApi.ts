import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Picture } from "@/lib/store/types";
import { packChange } from "@/shared/changes/packing";
import type { Id } from "@/shared/primitives";
import { BUSINESS_HEADER, DEVICE_HEADER, inFull, unpackPage, type PictureType } from "@/shared/protocol";
import type { Call, Connection } from "./connection";
import type { Api } from "./types";

export interface ApiScope {
  businessId: Id;
  deviceId(): Id | undefined;
}

/** Time enough for a full page, push or picture on a very poor signal. */
const TRANSFER_TIMEOUT_MS = 5 * 60_000;
/** A few changes that take longer than this are better sent again. */
const pushTimeout = (changes: number) => 15_000 + changes * 500;

const get = (url: string, more?: Partial<Call>): Call => ({ url, expects: "json", ...more });
const post = (url: string, data: unknown, more?: Partial<Call>): Call => get(url, { method: "POST", data, ...more });
const remove = (url: string): Call => ({ method: "DELETE", url, expects: "nothing" });

/** Written out, because React Native's FormData can only send a file that is on disk, and so in the clear. */
function pictureForm(key: Id, { type, bytes }: Picture): Partial<Call> {
  const boundary = `ronda-${key}`;
  const part = (name: string) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const head = `${part("key")}\r\n\r\n${key}\r\n${part("file")}; filename="picture"\r\nContent-Type: ${type}\r\n\r\n`;
  return {
    data: concatBytes(utf8ToBytes(head), bytes, utf8ToBytes(`\r\n--${boundary}--\r\n`)),
    headers: { "Content-Type": `multipart/form-data; boundary=${boundary}` },
  };
}

export function createApi(connection: Connection, scope?: ApiScope): Api {
  const open = async <Data>(call: Call) => (await connection.anonymous<Data>(call)).data;
  const respond = <Data>(call: Call) =>
    connection.signedIn<Data>({
      ...call,
      headers: { ...call.headers, [BUSINESS_HEADER]: scope?.businessId, [DEVICE_HEADER]: scope?.deviceId() },
    });
  const send = async <Data>(call: Call) => (await respond<Data>(call)).data;
  const transfer = { timeout: TRANSFER_TIMEOUT_MS };
  const download = { ...transfer, responseType: "arraybuffer" } as const;

  return {
    config: (signal) => open(get("/config", { signal })),
    requestCode: (email, language) => open(post("/auth/code", { email, language }, { expects: "nothing" })),
    signIn: (email, code) => open(post("/auth/sign-in", { email, code })),
    signOut: (refreshToken) => open(post("/auth/sign-out", { refreshToken }, { expects: "nothing" })),

    me: (signal) => send(get("/me", { signal })),
    createBusiness: (business, signal) => send(post("/businesses", business, { signal })),
    answerInvitation: (businessId, answer) => send(post(`/invitations/${businessId}/${answer}`, {})),
    rejoin: (businessId, memberId, signal) => send(post(`/invitations/${businessId}/rejoin`, { memberId }, { signal })),
    deleteAccount: () => send(remove("/me")),

    registerDevice: (device, signal) => send(post("/devices", device, { expects: "nothing", signal })),
    async push(changes, signal) {
      const body = { changes: changes.map(packChange), brief: true };
      return inFull(await send(post("/sync/push", body, { signal, timeout: pushTimeout(changes.length) })), changes);
    },
    async pull(params, signal) {
      const timeout = params.wait ? (params.wait + 15) * 1000 : transfer.timeout;
      return unpackPage(await send(get("/sync/pull", { params, signal, timeout })));
    },
    uploadPicture: (key, picture, signal) =>
      send(post("/media", undefined, { ...pictureForm(key, picture), ...transfer, signal })),
    async picture(key, signal) {
      const reply = await respond<ArrayBuffer>(get(`/media/${key}`, { ...download, expects: "image", signal }));
      return { type: reply.headers["content-type"] as PictureType, bytes: new Uint8Array(reply.data) };
    },

    audit: (params) => send(get("/audit", { params })),
    devices: () => send(get("/devices")),
    endDevice: (deviceId) => send(remove(`/devices/${deviceId}`)),
    purchase: (proof) => send(post("/billing/purchase", { proof })),
    exportBook: async () => new Uint8Array(await send<ArrayBuffer>(get("/export", download))),
    deleteBusiness: () => send({ ...remove("/business"), ...transfer }),
  };
}
