import { getDocumentAsync } from "expo-document-picker";
import { strToU8, zipSync } from "fflate";
import { pickSpreadsheet } from "@/lib/device/pickSpreadsheet";
import { MAX_FILE_BYTES } from "@/lib/import/fileError";
import { readXlsx } from "@/lib/import/xlsx";

const mockCache = new Map<string, Uint8Array>();
jest.mock("expo-document-picker");
jest.mock("expo-file-system", () => ({
  File: function (uri: string) {
    return { bytes: async () => mockCache.get(uri), delete: () => mockCache.delete(uri) };
  },
}));
// The build that a phone gets. It reaches for a Worker, and there is none.
jest.mock("fflate", () => jest.requireActual("fflate/browser"));

function userPicks(bytes: Uint8Array, size = bytes.length) {
  mockCache.set("file:///cache/copy", bytes);
  const asset = { uri: "file:///cache/copy", name: "cartera.csv", size, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

test("a picked file is read with its accents, and no copy of it stays in the cache", async () => {
  Object.assign(globalThis, { HermesInternal: {}, Buffer: undefined });
  const { readCsv } = jest.requireActual("@/lib/import/csv");
  userPicks(strToU8("\ufeffNombre;Cédula\r\nConceição Muñoz;007"));
  expect(readCsv((await pickSpreadsheet()).bytes)[1]).toEqual(["Conceição Muñoz", "007"]);
  expect(mockCache.size).toBe(0);

  userPicks(new Uint8Array(), MAX_FILE_BYTES + 1);
  await expect(pickSpreadsheet()).rejects.toMatchObject({ fault: "tooLarge" });
  expect(mockCache.size).toBe(0);

  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await pickSpreadsheet()).toBeUndefined();
});

test("a large workbook is read with no Worker", async () => {
  const rows = Array.from({ length: 8000 }, (_, index) => index + 1).map(
    (row) => `<row r="${row}"><c r="A${row}" t="inlineStr"><is><t>Conceição ${row}</t></is></c></row>`,
  );
  const relationship = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
  const workbook = zipSync({
    "xl/workbook.xml": strToU8(
      `<workbook xmlns:r="${relationship}"><sheets><sheet name="Book" r:id="rId1"/></sheets></workbook>`,
    ),
    "xl/_rels/workbook.xml.rels": strToU8(
      `<Relationships><Relationship Id="rId1" Type="${relationship}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    "xl/worksheets/sheet1.xml": strToU8(`<worksheet><sheetData>${rows.join("")}</sheetData></worksheet>`),
  });
  expect(globalThis.Worker).toBeUndefined();
  expect((await readXlsx(workbook, () => {}))[0].rows[7999]).toEqual(["Conceição 8000"]);
});
