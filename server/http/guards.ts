import type { Request } from "express";
import type { RateLimit } from "@/server/limits";
import type { Services } from "@/server/services";
import { findCaller, type Access, type Caller } from "@/server/storage/access";
import { findUser, type User } from "@/server/storage/users";
import { can, type Right } from "@/shared/permissions";
import { idSchema, type Id } from "@/shared/primitives";
import { BUSINESS_HEADER, DEVICE_HEADER } from "@/shared/protocol";
import { ApiError } from "./errors";
import { parse } from "./input";

const optionalId = idSchema.optional();

interface Needs {
  /** Refused during maintenance. */
  writes?: boolean;
  right?: Right;
  /** Lets a deactivated member hand in what was still on their phone. */
  evenIfInactive?: boolean;
  /** Counted apart, so that a month of signatures on a fast link never makes a payment wait. */
  isPicture?: boolean;
}

export function idInHeader(request: Request, header: string): Id | undefined {
  return parse(optionalId, request.get(header), header);
}

export async function requireWithin({ rateLimiter }: Services, limit: RateLimit, subject = ""): Promise<void> {
  const seconds = await rateLimiter(limit, subject);
  if (seconds > 0) throw new ApiError("tooManyRequests", `Too many requests. Try again in ${seconds} s.`, seconds);
}

export function admitAnyone(services: Services, request: Request): Promise<void> {
  return requireWithin(services, "anonymousByAddress", request.ip);
}

async function admit(services: Services, request: Request, { writes, isPicture }: Needs): Promise<Caller | Access> {
  const sessionToken = request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  const named = { businessId: idInHeader(request, BUSINESS_HEADER), deviceId: idInHeader(request, DEVICE_HEADER) };
  const caller = sessionToken ? await findCaller(services.db, { sessionToken, ...named }, services.clock()) : undefined;
  if (!caller || caller.ended) {
    await admitAnyone(services, request);
    throw new ApiError(caller ? "sessionEnded" : "unauthorized");
  }
  if (isPicture) await requireWithin(services, "picturesByUser", caller.userId);
  else await requireWithin(services, "requestsBySession", caller.sessionId);
  if (writes && caller.maintenance) throw new ApiError("maintenance");
  return caller;
}

export async function admitUser(
  services: Services,
  request: Request,
  needs: Pick<Needs, "writes"> = {},
): Promise<User> {
  const user = await findUser(services.db, (await admit(services, request, needs)).userId);
  if (!user) throw new ApiError("unauthorized");
  return user;
}

/** A stranger, a former member and a business that does not exist all get the same answer. */
export async function admitMember(services: Services, request: Request, needs: Needs = {}): Promise<Access> {
  const caller = await admit(services, request, needs);
  if (!request.get(BUSINESS_HEADER)) throw new ApiError("malformed", `The ${BUSINESS_HEADER} header is missing.`);
  if (!("member" in caller) || !(caller.member.active || needs.evenIfInactive)) throw new ApiError("membershipEnded");
  if (needs.right && !can(caller.member, needs.right)) throw new ApiError("forbidden");
  return caller;
}
