import type { Access } from "@/server/storage/access";
import type { Watch } from "@/server/storage/changeFeed";
import type { Db } from "@/server/storage/database";
import { readStamped, type StampedRows } from "@/server/storage/pages";
import { copyPage } from "./copy";
import { cursorAt, placeOf } from "./cursor";
import { PAGE_BYTES, visibleJson, type Page } from "./page";

/** What was written after a stamp. If nothing was, it waits for something that concerns the member. */
async function newsPage(db: Db, access: Access, stamp: number, watch: Watch): Promise<Page | undefined> {
  const readAfter = (after: number) => readStamped(db, access, "everything", after, PAGE_BYTES);
  let news: StampedRows | undefined = { rows: [], more: false, counter: stamp };
  if (access.counter > stamp) news = await readAfter(stamp);
  else while (news?.rows.length === 0 && (await watch.changed())) news = await readAfter(news.counter);
  if (!news) return undefined;

  const { rows, more, counter } = news;
  return {
    epoch: access.epoch,
    // A record that was written again has moved to a later page, so only the last page vouches for a push's effects.
    counter: more ? 0 : counter,
    records: visibleJson(db, access.member, rows),
    droppedClientIds: [...new Set(rows.filter((row) => row.type === "departure").map((row) => row.body))],
    cursor: cursorAt(access, { stamp: more ? rows[rows.length - 1].stamp : counter }),
    more,
  };
}

/** `admit` is asked again whenever the caller's session or rights change under the pull. */
export async function pull(
  db: Db,
  admit: () => Promise<Access>,
  since: string | undefined,
  watch: Watch,
): Promise<Page> {
  for (;;) {
    const access = await admit();
    const place = placeOf(access, since);
    const page = await (place && !place.copy ? newsPage(db, access, place.stamp, watch) : copyPage(db, access, place));
    if (page) return page;
  }
}
