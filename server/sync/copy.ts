import type { Access } from "@/server/storage/access";
import type { Db } from "@/server/storage/database";
import { readLoans, readStamped } from "@/server/storage/pages";
import { jsonFrom } from "@/server/storage/recordRows";
import { can } from "@/shared/permissions";
import { COPY_PARTS, cursorAt, type CopyPlace, type Place } from "./cursor";
import { PAGE_BYTES, visibleJson, type Page } from "./page";

/** A page smaller than this goes on past the open loans: it costs less than another round trip. */
const SMALL_PAGE_BYTES = 100_000;

interface Piece {
  records: string[];
  /** Absent when the copy is complete. */
  next?: CopyPlace;
}

async function readPiece(
  db: Db,
  access: Access,
  began: number,
  { part, afterLoan = "", afterStamp = 0 }: CopyPlace,
  room: number,
): Promise<Piece | undefined> {
  const following = COPY_PARTS.at(COPY_PARTS.indexOf(part) + 1);
  const nextPart = following && { part: following };
  if (part === "openLoans" || part === "otherLoans") {
    const { bodies, next } = await readLoans(
      db,
      access,
      part === "openLoans" ? "open" : { notOpenAt: began },
      afterLoan,
      room,
    );
    return { records: bodies.map((body) => jsonFrom(db, body)), next: next ? { part, afterLoan: next } : nextPart };
  }
  if (part === "cashLines" && can(access.member, "readAll")) return { records: [], next: nextPart };

  const found = await readStamped(db, access, part, afterStamp, room);
  if (!found) return undefined;
  const next = found.more ? { part, afterStamp: found.rows[found.rows.length - 1].stamp } : nextPart;
  return { records: visibleJson(db, access.member, found.rows), next };
}

function isPastOpenLoans(place: CopyPlace | undefined): boolean {
  return !place || COPY_PARTS.indexOf(place.part) > COPY_PARTS.indexOf("openLoans");
}

/**
 * A page of a full copy. The book may be written to between pages, so the device then goes on from the counter at which
 * the copy began. Undefined when the caller's rights have changed meanwhile.
 */
export async function copyPage(db: Db, access: Access, from: Place | undefined): Promise<Page | undefined> {
  const began = from?.stamp ?? access.counter;
  let place: CopyPlace | undefined = from?.copy ?? { part: COPY_PARTS[0] };
  const routeWaits = !isPastOpenLoans(place);
  let records: string[] = [];
  let bytes = 0;
  while (place) {
    const room = (routeWaits && isPastOpenLoans(place) ? SMALL_PAGE_BYTES : PAGE_BYTES) - bytes;
    if (room <= 0) break;
    const piece: Piece | undefined = await readPiece(db, access, began, place, room);
    if (!piece) return undefined;
    records = records.concat(piece.records);
    bytes += piece.records.reduce((sum, json) => sum + json.length, 0);
    const isFull: boolean = piece.next?.part === place.part;
    place = piece.next;
    if (isFull) break;
  }

  return {
    epoch: access.epoch,
    counter: place ? 0 : began,
    records,
    droppedClientIds: [],
    cursor: cursorAt(access, { stamp: began, copy: place }),
    more: place !== undefined || access.counter > began,
    copy: { first: !from, openLoansDone: isPastOpenLoans(place), last: !place },
  };
}
