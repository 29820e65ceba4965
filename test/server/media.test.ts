import { afterAll, expect, test } from "vitest";
import { MAX_PICTURE_BYTES } from "@/shared/protocol";
import { change, newId, startTestServer } from "@/test/support/server";
import { expectError, lendTo, newArea, newPayment, picture, upload } from "./drafts";

const server = await startTestServer();
afterAll(() => server.stop());

const [owner, stranger] = await Promise.all([server.newBusiness(), server.newBusiness()]);
const area = newArea();
const areaId = area.body.id;
await owner.save([area]);
const [ana, beto] = await Promise.all([1, 2].map(() => server.addMember(owner, { areaIds: [areaId] })));
const [png, jpeg] = await Promise.all([picture("png"), picture("jpeg")]);

const fetchAs = (member, key: string) => member.call("GET", `/media/${key}`);

test("a picture comes back as the type that it really is, and cannot be replaced", async () => {
  const key = newId();
  expect((await upload(owner, key, jpeg)).body).toEqual({ key });
  expect((await upload(owner, key, png)).body).toEqual({ key });
  const { body, headers } = await fetchAs(owner, key);
  expect([body, headers.get("Content-Type"), headers.get("X-Content-Type-Options")]).toEqual([
    jpeg,
    "image/jpeg",
    "nosniff",
  ]);
  await expectError(fetchAs(stranger, key), "notFound");
});

test("only a whole PNG or JPEG within the limits is taken", async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const fakes = [
    Buffer.alloc(0),
    svg,
    Buffer.concat([png.subarray(0, 8), svg]),
    png.subarray(0, -30),
    jpeg.subarray(0, -20),
    await picture("png", 2049),
  ];
  for (const bytes of fakes) await expectError(upload(owner, newId(), bytes), "notAPicture");
  expect((await upload(owner, newId(), Buffer.concat([png], MAX_PICTURE_BYTES))).status).toBe(200);
  await expectError(upload(owner, newId(), Buffer.concat([png], MAX_PICTURE_BYTES + 1)), "tooLarge");
  await expectError(upload(owner, "../../key", png), "malformed");
  await expectError(
    owner.call("POST", "/media", "--x\r\nbroken", { "Content-Type": "multipart/form-data; boundary=x" }),
    "malformed",
  );
});

test("the logo is the Owner's to send and everyone's to see", async () => {
  const logoKey = newId();
  await owner.save([change("business.edit", { patch: { logoKey } })]);
  await expectError(upload(ana, logoKey, jpeg), "forbidden");
  await upload(owner, logoKey, png);
  expect((await fetchAs(ana, logoKey)).body).toEqual(png);
});

test("a signature is its collector's to send, and is seen only while its client is", async () => {
  const [signed, other] = await Promise.all([lendTo(owner, { areaId }), lendTo(owner, { areaId })]);
  const signatureKey = newId();
  await ana.save([newPayment(ana, signed.loanId, { signatureKey })]);
  await expectError(upload(beto, signatureKey, jpeg), "forbidden");
  await upload(ana, signatureKey, png);
  expect((await fetchAs(beto, signatureKey)).body).toEqual(png);

  await owner.save([change("clients.assign", { ids: [signed.clientId], areaId: null })]);
  await beto.save([newPayment(beto, other.loanId, { signatureKey })]);
  await expectError(fetchAs(ana, signatureKey), "notFound");
  await expectError(fetchAs(beto, signatureKey), "notFound");
});

test.each([{ role: "viewer" }, { active: false }])(
  "after %j a collector sends only their held payment's signature",
  async (patch) => {
    const [carla, { loanId }] = await Promise.all([
      server.addMember(owner, { areaIds: [areaId] }),
      lendTo(owner, { areaId }),
    ]);
    await owner.save([change("member.edit", { id: carla.memberId, patch })]);
    const signatureKey = newId();
    expect(await carla.push([newPayment(carla, loanId, { signatureKey })])).toMatchObject([{ held: true }]);
    await expectError(upload(carla, newId(), png), "forbidden");
    await upload(carla, signatureKey, png);
    expect((await fetchAs(owner, signatureKey)).body).toEqual(png);
  },
);
