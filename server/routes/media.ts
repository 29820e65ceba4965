import { Router } from "express";
import { ApiError } from "@/server/http/errors";
import { admitMember } from "@/server/http/guards";
import { parse } from "@/server/http/input";
import { readPicture } from "@/server/http/pictures";
import type { Services } from "@/server/services";
import type { Access } from "@/server/storage/access";
import type { Db } from "@/server/storage/database";
import { findPicture, storePicture, usesOfPicture, type StoredPicture } from "@/server/storage/media";
import { can, seesArea } from "@/shared/permissions";
import { idSchema, type Id } from "@/shared/primitives";

/** A record arrives before its picture, and nobody but its author may fill the gap, whatever their role is by then. */
async function maySend(db: Db, { businessId, member }: Access, key: Id): Promise<boolean> {
  const records = (await usesOfPicture(db, businessId, key)).map((use) => use.record);
  if (records.length === 0) return can(member, "collect");
  if (records.some((record) => record.type === "business")) return can(member, "manage");
  return records.some(
    (record) =>
      (record.type === "entry" && record.createdBy === member.id) ||
      (record.type === "held" && record.memberId === member.id),
  );
}

/** A signature follows its own payment: naming its key in another does not bring it into sight. */
async function maySee(db: Db, { businessId, member }: Access, picture: StoredPicture): Promise<boolean> {
  if (can(member, "readAll")) return true;
  const uses = (await usesOfPicture(db, businessId, picture.key)).filter(({ record }) => record.type !== "held");
  if (uses.length === 0) return picture.memberId === member.id;
  return uses.some(
    ({ record, areaId }) =>
      record.type === "business" ||
      (record.type === "entry" && record.createdBy === picture.memberId && seesArea(member, areaId)),
  );
}

export function mediaRoutes(services: Services): Router {
  const { db } = services;
  return Router()
    .post("/media", async (request, response) => {
      const access = await admitMember(services, request, { writes: true, evenIfInactive: true, isPicture: true });
      const { businessId, member } = access;
      const picture = await readPicture(request);
      if (!(await maySend(db, access, picture.key)))
        throw new ApiError("forbidden", "This picture is not yours to send.");
      await storePicture(db, businessId, { ...picture, memberId: member.id });
      response.json({ key: picture.key });
    })
    .get("/media/:key", async (request, response) => {
      const access = await admitMember(services, request);
      const picture = await findPicture(db, access.businessId, parse(idSchema, request.params.key, "key"));
      if (!picture || !(await maySee(db, access, picture))) throw new ApiError("notFound");
      response.type(picture.type).send(picture.bytes);
    });
}
