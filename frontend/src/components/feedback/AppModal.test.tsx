import { act, renderAsync, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { AppModal } from "./AppModal";

jest.useFakeTimers();

function NamedModal({ name }: { name: string }) {
  return (
    <AppModal key={name}>
      <Text>{name}</Text>
    </AppModal>
  );
}

async function completeDismissal(): Promise<void> {
  await act(() => jest.runAllTimersAsync());
}

beforeEach(completeDismissal);

test("on iOS, a modal that replaces another waits for its dismissal", async () => {
  await renderAsync(<NamedModal name="First" />);

  await screen.rerenderAsync(<NamedModal name="Second" />);
  expect(screen.queryByText("Second")).toBeNull();

  await completeDismissal();
  expect(screen.getByText("Second")).toBeVisible();
});

test("a nested modal opens while its parent is open", async () => {
  await renderAsync(
    <AppModal>
      <NamedModal name="Nested" />
    </AppModal>,
  );

  expect(screen.getByText("Nested")).toBeVisible();
});
