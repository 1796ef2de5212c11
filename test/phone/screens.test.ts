import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { mockCallable, navigateThrough, openRoute, pressButton, updateCompany } from "./appHarness";
import { SAMPLE_ID, SAMPLE_RECORD_BY_COLLECTION } from "./sampleRecords";

jest.mock("@bielora/frontend/src/domains/access/hooks/useIsSmsAvailable", () => ({
  useIsSmsAvailable: () => true,
}));

test("typing a bin's name on the Scan screen lists that bin", async () => {
  await openRoute("/scan");
  const field = screen.getByLabelText("Scan or type a code");

  fireEvent.changeText(field, "a-1");
  await act(async () => fireEvent(field, "submitEditing", { nativeEvent: { text: "a-1" } }));

  expect(screen).toHavePathnameWithParams("/stock?location=A-1");
});

test("the profile's SMS section, which loads late, follows the account buttons", async () => {
  await openRoute("/profile");

  expect(screen.getAllByRole("heading").at(-1)).toHaveTextContent("Codes by SMS");
});

test("the summary of a counter sale names a part that has no price", async () => {
  await openRoute("/");
  await navigateThrough([`/counter-sale?partIds=${SAMPLE_ID}`]);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Unit price"), ""));

  await pressButton("Complete sale");

  expect(screen.getByText("Alternator This part has no price yet.")).toBeOnTheScreen();
});

test("a shipped order offers its invoice outside the scrolling content", async () => {
  SAMPLE_RECORD_BY_COLLECTION.orders = { ...SAMPLE_RECORD_BY_COLLECTION.orders, state: "shipped" };

  await openRoute(`/orders/${SAMPLE_ID}`);

  const scrollingButtons = screen
    .UNSAFE_getAllByType(ScrollView)
    .flatMap((scrollView) => within(scrollView).queryAllByText("Create invoice"));
  expect(screen.getByText("Create invoice")).toBeOnTheScreen();
  expect(scrollingButtons).toHaveLength(0);
});

test("a draft invoice is checked again when the company's details change", async () => {
  await openRoute("/invoices/new");
  mockCallable.mockClear();

  await updateCompany({ phone: "+49 231 5550199" });

  expect(mockCallable).toHaveBeenCalledWith(
    expect.objectContaining({ operation: "previewInvoice" }),
  );
});

test("a stock list that a filter has emptied offers to clear it", async () => {
  await openRoute("/");
  await navigateThrough(["/stock?unlisted=true"]);

  fireEvent.press(screen.getByText("Clear filters"));

  expect(await screen.findByText("Alternator")).toBeOnTheScreen();
});
