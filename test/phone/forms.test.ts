import { act, fireEvent, screen } from "expo-router/testing-library";
import { Modal, ScrollView, View } from "react-native";

import {
  NARROW_WINDOW_WIDTH,
  openRoute,
  pressButton,
  setWindowWidth,
  WIDE_WINDOW_WIDTH,
} from "./appHarness";

async function pressAndroidBack(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test.each([
  { pathname: "/waste", button: /DO-AB 123/, title: "Entry no. 1" },
  { pathname: "/stock", button: "Condition", title: "Condition" },
])(
  "a dialog on $pathname stays open when the window narrows",
  async ({ pathname, button, title }) => {
    setWindowWidth(WIDE_WINDOW_WIDTH);
    await openRoute(pathname);
    await act(async () => fireEvent.press(screen.getByRole("button", { name: button })));

    await act(async () => setWindowWidth(NARROW_WINDOW_WIDTH));

    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
  },
);

test("the back button asks before it discards a dialog's typed text", async () => {
  await openRoute("/orders/new");
  await pressButton("New customer");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Name"), "Canal Motors"));

  await pressAndroidBack();
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Canal Motors");
});

test("the back button closes an unchanged dialog at once", async () => {
  await openRoute("/orders/new");
  await pressButton("New customer");

  await pressAndroidBack();

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test("a form scrolls to a required choice that was left empty", async () => {
  await openRoute("/waste/load");
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 916, 300, 70));

  await pressButton("Enter in register");

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 900 });
});
