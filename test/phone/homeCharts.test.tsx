import { openApp } from "./support/openApp";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { BarChart, PieChart } from "react-native-gifted-charts";
import { addDays } from "@/shared/days";
import { openDevice } from "@/test/support/device";
import { MemoryServer } from "@/test/support/memoryServer";
import { zoneAtMidday } from "@/test/support/midday";

test("Home's charts are drawn and answer a finger", async () => {
  const server = new MemoryServer({ timeZone: zoneAtMidday() });
  const phone = await openDevice(server, server.owner);
  await phone.pay(await phone.addLoan(await phone.addClient("Inés"), { startDate: addDays(phone.store.today(), -4) }));
  await openApp(phone, "/home");

  const arrears = await screen.findByLabelText("Arrears by age, in days", {}, { timeout: 20_000 });
  fireEvent(arrears, "layout", { nativeEvent: { layout: { width: 302 } } });
  await waitFor(() => expect(screen.UNSAFE_getByType(BarChart).props.data[0].value).toBe(220_00));
  await waitFor(() =>
    expect(screen.UNSAFE_getByType(PieChart).props.data).toMatchObject([{ value: 100_00 }, { value: 10_00 }]),
  );
  expect(screen.getByText("1 to 7 days late · 1 loan")).toBeOnTheScreen();

  fireEvent(arrears, "responderMove", { nativeEvent: { locationX: 290, locationY: 40 } });
  expect(screen.getByText("Over 90 days late · 0 loans")).toBeOnTheScreen();
});
