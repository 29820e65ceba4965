import type { Id } from "@/shared/primitives";
import type { ClientDetails } from "@/shared/records";
import { derivedId } from "@/shared/rules/derivedId";
import { keyOf, plain } from "./cells";

type Details = Pick<ClientDetails, "name" | "idNumber" | "phone" | "addressText">;

interface Marks {
  name: string;
  idNumber: string;
  phone: string;
  address: string;
}
type Person = Marks & { id: Id };

/** Saving a file again can drop leading zeros and punctuation, and a phone may come with or without its country code. */
function marksOf({ name, idNumber = "", phone = "", addressText = "" }: Details): Marks {
  return {
    name: keyOf(name).split(" ").sort().join(" "),
    idNumber: plain(idNumber)
      .replace(/[^a-z0-9]/g, "")
      .replace(/^0+/, ""),
    phone: plain(phone).replace(/\D/g, "").slice(-8),
    address: keyOf(addressText),
  };
}

/** Namesakes are told apart by the strongest mark that both have. */
function couldBeOne(one: Marks, other: Marks): boolean {
  if (one.idNumber && other.idNumber) return one.idNumber === other.idNumber;
  if (one.phone && other.phone) return one.phone === other.phone;
  return !one.address || !other.address || one.address === other.address;
}

/** Finds who a row is about, among the book's clients and the rows before it. */
export class People {
  private readonly byId = new Map<Id, Person>();
  private readonly byIdNumber = new Map<string, Person>();
  private readonly byName = new Map<string, Person[]>();
  private readonly businessId: Id;

  constructor(businessId: Id, clients: Iterable<Details & { id: Id }>) {
    this.businessId = businessId;
    for (const client of clients) this.add({ id: client.id, ...marksOf(client) });
  }

  identify(details: Details): { id: Id } | { doubt: "idOfAnother" | "whichClient" } {
    const marks = marksOf(details);
    const id = derivedId(
      this.businessId,
      "client",
      ...(marks.idNumber ? [marks.idNumber, marks.name] : [marks.name, marks.phone || marks.address]),
    );
    // The id comes from the row, so a client who was imported and then edited is still found.
    if (this.byId.has(id)) return { id };

    const holder = this.byIdNumber.get(marks.idNumber);
    if (holder) {
      const [shorter, longer] = [holder.name, marks.name]
        .map((name) => name.split(" "))
        .sort((a, b) => a.length - b.length);
      const shared = shorter.filter((word) => longer.some((other) => other.startsWith(word) || word.startsWith(other)));
      return shared.length > shorter.length / 2 ? holder : { doubt: "idOfAnother" };
    }
    const namesakes = (this.byName.get(marks.name) ?? []).filter((person) => couldBeOne(person, marks));
    if (namesakes.length > 1) return { doubt: "whichClient" };
    if (namesakes.length === 0) return this.add({ id, ...marks });

    const [person] = namesakes;
    for (const mark of ["idNumber", "phone", "address"] as const) person[mark] ||= marks[mark];
    if (person.idNumber) this.byIdNumber.set(person.idNumber, person);
    return person;
  }

  private add(person: Person): Person {
    this.byId.set(person.id, person);
    if (person.idNumber) this.byIdNumber.set(person.idNumber, person);
    if (!this.byName.get(person.name)?.push(person)) this.byName.set(person.name, [person]);
    return person;
  }
}
