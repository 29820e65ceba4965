import { dateDialog } from "./support/nativeViews";
import { openApp } from "./support/openApp";
import DateTimePicker from "@react-native-community/datetimepicker";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { readdirSync } from "node:fs";
import { Modal, Platform } from "react-native";
import { pathOf } from "@/lib/navigation";
import { openDevice, TestDevice } from "@/test/support/device";
import { FIXED_CODE } from "@/test/support/fixedSignIn";
import { MemoryServer } from "@/test/support/memoryServer";

// Lists and charts draw in stages, each on a timer.
const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function press(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole("button", { name })).at(-1));
  await settle();
}

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), "requestClose");

/** A browser draws such text, but a phone throws. */
function textOutsideText(node, parent = "View"): string[] {
  if (typeof node === "string") return parent === "View" ? [node] : [];
  return [node]
    .flat()
    .flatMap((element) => (element.children ?? []).flatMap((child) => textOutsideText(child, element.type)));
}

async function lendingPhone() {
  const server = new MemoryServer({ tracksCash: true });
  const phone = await openDevice(server, server.owner);
  const clientId = await phone.addClient("Inés Muñoz", { phone: "300 555 0101" });
  return { server, phone, clientId, loanId: await phone.addLoan(clientId) };
}

let errors;
beforeEach(() => {
  jest.useRealTimers();
  errors = jest.spyOn(console, "error").mockReset();
});
afterEach(() => expect(errors).not.toHaveBeenCalled());

test("every screen of the book draws", async () => {
  const { phone, clientId, loanId } = await lendingPhone();
  const paidLoanId = await phone.addLoan(clientId);
  const paymentId = await phone.pay(paidLoanId);
  const paths = readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((file) => /^\((?!public).*\.tsx$/.test(file))
    .map((file) =>
      pathOf(file.replace(".tsx", ""))
        .replace("clients/[id]", `clients/${clientId}`)
        .replace("[id]", loanId)
        .replace("[loanId]/[paymentId]", `${paidLoanId}/${paymentId}`)
        .replace("[figure]", "collected"),
    );
  expect(paths.length).toBeGreaterThan(20);

  const today = phone.store.today();
  const app = await openApp(phone);
  for (const path of [...paths, "/no-such-page"]) {
    act(() => router.replace(path.startsWith("/figures") ? `${path}?from=${today}&to=${today}` : path));
    await settle();
    await settle();
    expect({
      path: app.getPathname(),
      titled: screen.queryAllByRole("heading").length > 0,
      stuck: screen.queryAllByText(/ran into a problem|could not be loaded|^Loading/).length,
      looseText: textOutsideText(screen.toJSON()),
    }).toEqual({ path, titled: true, stuck: 0, looseText: [] });
  }
});

test("someone signs in, opens the route from the drawer and takes a payment in three taps", async () => {
  const { server, phone: office, loanId } = await lendingPhone();
  await office.sync();
  const phone = new TestDevice(server);
  await openApp(phone);

  fireEvent.changeText(await screen.findByLabelText("E-mail"), server.owner.email);
  await press("Sign in");
  fireEvent.changeText(await screen.findByLabelText("Code"), FIXED_CODE);
  await press("Continue");
  act(() => void phone.sync());
  await settle();
  await press("Menu");
  await press("Route");

  await press(/^Collect from Inés Muñoz/);
  await press(/^Pay due/);
  await press(/^Confirm/);

  expect(await screen.findByRole("button", { name: "Print" })).toBeOnTheScreen();
  // One in the route's header, and one on the receipt over it.
  expect(screen.getAllByRole("button", { name: /pending sync/ })).toHaveLength(2);
  expect((await phone.store.loanFile(loanId)).entries).toMatchObject([{ kind: "payment", amount: 110_00 }]);
});

test("someone with no business is taken to Business Setup", async () => {
  const server = new MemoryServer();
  server.sync.put(server.sync.book.all("member").map((member) => ({ ...member, active: false })));
  await openApp(await openDevice(server, server.viewer));
  expect(await screen.findByLabelText("Business name")).toBeOnTheScreen();
  expect(textOutsideText(screen.toJSON())).toEqual([]);
});

test("the system's Back asks before it drops text typed in a sheet", async () => {
  await openApp((await lendingPhone()).phone, "/settings");
  await press(/Name, currency and logo/);
  fireEvent.changeText(screen.getByLabelText("Business name"), "Half a na");
  await settle();

  pressAndroidBack();
  await press("Keep editing");
  expect(screen.getByLabelText("Business name")).toHaveDisplayValue("Half a na");
  pressAndroidBack();
  // iOS would be left frozen by two modals that close together.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 1 : 2);
  await press("Discard");
  expect(screen.queryByLabelText("Business name")).toBeNull();
});

test("a day is chosen with the system's picker", async () => {
  const lateEvening = new Date(2020, 2, 31, 23, 30);
  dateDialog.open.mockResolvedValue({ action: "dateSetAction", timestamp: lateEvening.getTime() });
  await openApp((await lendingPhone()).phone, "/reports");
  await press(/^Period: /);
  await press(/^From: /);

  if (Platform.OS === "ios") fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, lateEvening);
  await settle();
  expect(screen.getByRole("button", { name: "From: 31 Mar 2020" })).toBeOnTheScreen();
});

test("a screen that crashes offers a way back, and unsent work is still there", async () => {
  let broken = true;
  function AdSlot() {
    if (broken) throw new Error("The ad could not be drawn.");
    return null;
  }

  await openApp((await lendingPhone()).phone, "/home", { AdSlot });
  expect(await screen.findByText("This screen ran into a problem")).toBeOnTheScreen();

  broken = false;
  errors.mockClear();
  await press("Try again");
  expect(screen.getByRole("heading", { name: "Home" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /pending sync/ })).toBeOnTheScreen();
});

test("with no Billing, the upgrade sheet says whom to contact", async () => {
  const { server, phone } = await lendingPhone();
  server.config.premiumContact = "sales@example.com";
  await phone.state.refreshConfig();
  await openApp(phone, "/settings");
  await press("Upgrade to Premium");
  expect(screen.getByText("To get Premium, contact sales@example.com")).toBeOnTheScreen();
  expect(screen.queryAllByRole("button", { name: /Get Premium|Restore/ })).toEqual([]);
});
