import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Linking, Share } from "react-native";
import { SignaturePad } from "@/components/media/SignaturePad";
import { deliverFile, discardOutgoingFiles } from "@/lib/device/files";
import { pickLogo } from "@/lib/device/image";
import { printSlip } from "@/lib/device/print";
import { openChat } from "@/lib/device/share";
import "@/lib/i18n";

const mockImage = { width: 0, height: 0 };
const mockInjected = [];
const mockPdf = { name: "Receipt-K7Q-0001.pdf", type: "application/pdf", parts: [Uint8Array.of(37, 80, 68, 70)] };

jest.mock("@/lib/documents/makePdf", () => ({ makePdf: async () => mockPdf }));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-print", () => ({ printAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
// A saved image holds its own size as text.
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { PNG: "png" },
  ImageManipulator: {
    manipulate() {
      let size = mockImage;
      const saveAsync = async ({ format }) => mockSave(`${format} ${size.width}x${size.height}`);
      return { resize: (next) => (size = next), renderAsync: async () => ({ ...size, saveAsync }) };
    },
  },
}));
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");
  return {
    WebView({ ref, onMessage }) {
      useImperativeHandle(ref, () => ({ injectJavaScript: (script) => mockInjected.push(script) }));
      return <View testID="page" onMessage={onMessage} />;
    },
  };
});

const savedImage = () => new File(Paths.cache, "scaled.png");
function mockSave(text) {
  savedImage().write(text);
  return savedImage();
}
const textOf = (picture) => Buffer.from(picture.bytes).toString();

test("a file is written whole, over an older one of its name, shared, and can be discarded", async () => {
  await deliverFile({ name: "Loans.csv", type: "text/csv", parts: ["older"] });
  await deliverFile({ name: "Loans.csv", type: "text/csv", parts: ["client\r\n", "João\r\n"] });
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  expect(await new File(uri).text()).toBe("client\r\nJoão\r\n");
  discardOutgoingFiles();
  expect(new File(uri).exists).toBe(false);
});

test("the print dialog gets the PDF, and closing it is no failure", async () => {
  printAsync
    .mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
    .mockRejectedValueOnce({ code: "ERR_PRINTING_JOB_FAILED" });
  await printSlip({}, {});
  expect([...(await new File(printAsync.mock.lastCall[0].uri).bytes())]).toEqual([...mockPdf.parts[0]]);
  await expect(printSlip({}, {})).rejects.toEqual({ code: "ERR_PRINTING_JOB_FAILED" });
});

test("a phone without WhatsApp is offered its other apps", async () => {
  const opening = jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No activity found"));
  const sharing = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
  await openChat("+57 300 123 4567", "Hola");
  expect(opening).toHaveBeenCalledWith("whatsapp://send?phone=573001234567&text=Hola");
  expect(sharing).toHaveBeenCalledWith({ message: "Hola" });
});

test("a large logo is scaled down, a small one is not, and backing out gives none", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///photo.heic" }] });
  Object.assign(mockImage, { width: 3000, height: 4000 });
  expect(textOf(await pickLogo())).toBe("png 240x320");
  Object.assign(mockImage, { width: 200, height: 50 });
  expect(textOf(await pickLogo())).toBe("png 200x50");
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickLogo()).toBeUndefined();
});

test("each stroke hands over the signature at once and then scaled down, and Clear takes it back", async () => {
  const onChange = jest.fn();
  const post = (data) => act(async () => fireEvent(screen.getByTestId("page"), "message", { nativeEvent: { data } }));
  Object.assign(mockImage, { width: 960, height: 480 });
  render(<SignaturePad onChange={onChange} />);

  await post("END");
  expect(mockInjected.at(-1)).toContain("readSignature()");
  await post(`data:image/png;base64,${btoa("as drawn")}`);
  expect(onChange.mock.calls.map(([picture]) => textOf(picture))).toEqual(["as drawn", "png 480x240"]);
  expect(savedImage().exists).toBe(false);
  expect(screen.getByText("Signature taken")).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByRole("button", { name: "Clear" })));
  expect(onChange).toHaveBeenLastCalledWith(null);
});
