import { can, type Right } from "@/shared/permissions";
import type { Member } from "@/shared/records";

// A route's name is its file under app/, such as `(office)/reports`, and its group says who may open it.
const GROUP_RIGHTS: Record<string, Right | undefined> = {
  "(field)": "collect",
  "(office)": "readAll",
  "(owner)": "manage",
};

export function mayOpen(member: Member, routeName: string): boolean {
  const right = GROUP_RIGHTS[routeName.split("/")[0]];
  return right === undefined || can(member, right);
}

export function pathOf(routeName: string): string {
  return `/${routeName.replace(/^\(\w+\)\//, "").replace(/\/?index$/, "")}`;
}
