import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useIsFocused } from "expo-router";
import { StyleSheet, Text } from "react-native";
import { Snackbar } from "react-native-paper";

import { Toast, ToastAnchor } from "./Toast";
import { showToast } from "../../store/toast";
import { TAB_BAR_HEIGHT } from "../../theme/tokens";

jest.mock("expo-router", () => ({ useIsFocused: jest.fn() }));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.useFakeTimers();

const FOOTER_HEIGHT = 130;

function ScreenWithFooter() {
  return (
    <>
      <ToastAnchor bottomOffset={0}>
        <Text>Save</Text>
      </ToastAnchor>
      <Toast />
    </>
  );
}

function getToastOffset(): number {
  return StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle).bottom;
}

beforeEach(() => {
  useIsFocused.mockReturnValue(true);
  render(<ScreenWithFooter />);
  fireEvent(screen.getByText("Save"), "layout", {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
});

test("the toast is positioned above the focused screen's footer", () => {
  expect(getToastOffset()).toBe(FOOTER_HEIGHT);
});

test("the footer of a screen that lost focus does not move the toast", () => {
  useIsFocused.mockReturnValue(false);

  screen.rerender(<ScreenWithFooter />);

  expect(getToastOffset()).toBe(TAB_BAR_HEIGHT);
});

test("a repeated message restarts the timeout", async () => {
  act(() => showToast("Saved"));
  await act(() => jest.advanceTimersByTimeAsync(3000));

  act(() => showToast("Saved"));
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.UNSAFE_getByType(Snackbar).props.visible).toBe(true);

  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.UNSAFE_getByType(Snackbar).props.visible).toBe(false);
});
