// Import this before the app. It gives the libraries that draw natively their own test doubles.
import "./nativeNotifications";
import { NativeModules } from "react-native";

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-webview", () => ({ WebView: jest.requireActual("react-native").View }));
// Nothing is laid out here, and FlashList draws no row until it has measured itself.
jest.mock("@shopify/flash-list", () => ({ FlashList: jest.requireActual("react-native").FlatList }));

/** Android's date dialog. */
export const dateDialog = { open: jest.fn(), dismiss: jest.fn() };
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = dateDialog;
}
