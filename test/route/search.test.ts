import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { clientFormSchema, clientPatch, formValuesOf } from "@/lib/clients/form";
import { findRepeats, searchClients, sortedByName } from "@/lib/search";
import { client } from "./book";

const clients = [
  client("ines", { name: "Inés Muñoz", phone: "300 123 4567", idNumber: "1.020.304" }),
  client("ines-br", { name: "Inês da Conceição", phone: "+55 (11) 98765-4321" }),
  client("alvaro", { name: "Álvaro Ruiz", idNumber: "V-00123" }),
  client("beto", { name: "beto" }),
];
const found = (query) => searchClients(clients, query).map(({ id }) => id);

describe("searching clients", () => {
  it.each([
    ["ines", ["ines", "ines-br"]],
    ["INÉS", ["ines", "ines-br"]],
    ["Ine\u0301s", ["ines", "ines-br"]],
    [" munoz  ines ", ["ines"]],
    ["conceicao", ["ines-br"]],
    ["3001234567", ["ines"]],
    ["+57 300-123-4567", ["ines"]],
    ["\u202a300\u2011123\u00a04567\u202c", ["ines"]],
    ["98765 43", ["ines-br"]],
    ["1020304", ["ines"]],
    ["v00123", ["alvaro"]],
    [".*", []],
    ["-", []],
    ["  ", ["ines", "ines-br", "alvaro", "beto"]],
  ])("%j finds %j", (query, ids) => expect(found(query)).toEqual(ids));

  it("finds anyone by their own name", () => {
    const anyName = fc.string({ unit: "grapheme", minLength: 1 });
    const isFound = (name) => searchClients([client("one", { name })], name).length === 1;
    fc.assert(fc.property(anyName, isFound), { seed: 1 });
  });

  it("sorts names whatever their accents and case", () => {
    expect(sortedByName(clients).map(({ id }) => id)).toEqual(["alvaro", "beto", "ines-br", "ines"]);
  });
});

describe("the client form", () => {
  it("names who else has the ID or phone, however it is written", () => {
    const repeats = findRepeats(clients, { idNumber: "v 00123", phone: "11987654321" });
    expect(repeats).toEqual({ idNumber: clients[2], phone: clients[1] });
  });

  it("sees no repeat in oneself, a blank or a few last digits", () => {
    expect(findRepeats(clients, clients[0])).toEqual({});
    expect(findRepeats(clients, { idNumber: "", phone: "4567" })).toEqual({});
    expect(findRepeats(clients, { idNumber: "9" })).toEqual({});
  });

  it("leaves blank fields out, and needs a name", () => {
    expect(clientFormSchema.parse(formValuesOf({ name: " Ana ", phone: "  " }))).toEqual({ name: "Ana" });
    expect(clientFormSchema.safeParse(formValuesOf({ name: " " })).error?.issues[0].path).toEqual(["name"]);
  });

  it("sends only what was changed or cleared", () => {
    const opened = formValuesOf({ name: "Ana", phone: "555", notes: "Stall 4" });
    const entered = { name: "Ana", notes: "Stall 4", idNumber: "007" };
    expect(clientPatch(opened, entered)).toEqual({ phone: null, idNumber: "007" });
  });
});
