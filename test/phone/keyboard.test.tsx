import "./support/nativeViews";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";
import { FormScroll } from "@/components/ui/Keyboard";

test("a form scrolls only when the keyboard would cover the field in use", () => {
  const field = { measureLayout: (_content, report) => report(16, 400, 328, 50) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(field);
  render(<FormScroll />);
  const form = screen.UNSAFE_getByType(ScrollView);
  // The preset's ScrollView has no inner view.
  form.props.innerViewRef.current = {};
  const resize = (height) => fireEvent(form, "layout", { nativeEvent: { layout: { height } } });

  resize(600);
  resize(500);
  expect(form.instance.scrollTo).not.toHaveBeenCalled();

  resize(300);
  const [{ y }] = form.instance.scrollTo.mock.lastCall;
  expect(y).toBeLessThanOrEqual(400);
  expect(y + 300).toBeGreaterThan(450);
});
