import path from "node:path";

import { registerServices } from "@bielora/frontend/src/services/services";
import { type Session, setSession } from "@bielora/frontend/src/store/session";
import { TZDate } from "@date-fns/tz";
import {
  act,
  fireEvent,
  getMockContext,
  renderRouter,
  screen,
  testRouter,
  within,
} from "expo-router/testing-library";
import { Dimensions, Modal, ScrollView, View } from "react-native";
import type { ReactTestRendererJSON } from "react-test-renderer";

import {
  SAMPLE_COMPANY,
  SAMPLE_ID,
  SAMPLE_MEMBER,
  SAMPLE_RECORD_BY_COLLECTION,
} from "./sampleRecords";

// A spy: `TZDate` requires Intl polyfills on Hermes, so no screen may construct one.
jest.mock("@date-fns/tz", () => {
  const library = jest.requireActual("@date-fns/tz");
  return { TZDate: jest.fn((...args) => new library.TZDate(...args)) };
});
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => jest.requireActual("./fakeFirestore").fakeFirestore);
// Callables never answer, so the parts of a screen that need one stay in their loading state.
const mockCallable = jest.fn(() => new Promise(() => {}));
jest.mock("firebase/functions", () => ({ httpsCallable: () => mockCallable }));
jest.mock("@bielora/frontend/src/domains/access/hooks/useIsSmsAvailable", () => ({
  useIsSmsAvailable: () => true,
}));

const ROUTES_DIRECTORY = path.resolve(__dirname, "../../frontend/app");

/** Some routes redirect without these. */
const SEARCH_PARAMS = `?orderId=${SAMPLE_ID}&vehicleId=${SAMPLE_ID}`;

const OTHER_SECTION_PATHNAMES = [
  "/customers",
  "/invoices",
  "/team",
  "/settings",
  "/profile",
  "/sync",
];

const NARROW_WINDOW_WIDTH = 750;
const WIDE_WINDOW_WIDTH = 1200;

const ACTIVE_SESSION = {
  status: "active",
  userId: SAMPLE_ID,
  member: SAMPLE_MEMBER,
  company: SAMPLE_COMPANY,
} as Session;

const SESSIONS_WITHOUT_COMPANY: [pathname: string, session: Session][] = [
  ["/sign-in", { status: "signedOut" }],
  ["/setup", { status: "noCompany", email: SAMPLE_MEMBER.email }],
  ["/unreachable", { status: "unreachable" }],
];

const INITIAL_RECORDS = { ...SAMPLE_RECORD_BY_COLLECTION };

const consoleError = jest.spyOn(console, "error");

// Imported before the tests, so that compiling the app does not count toward the first one's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
for (const fileName of routeContext.keys()) routeContext(fileName);

function listSignedInPathnames(): string[] {
  return routeContext
    .keys()
    .filter((fileName) => fileName.startsWith("./(app)/") && !fileName.endsWith("_layout.tsx"))
    .map((fileName) => fileName.replace(/^\.|\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/")
    .map((pathname) => pathname.replace("[id]", SAMPLE_ID));
}

/** A browser displays a string outside `Text`, whereas React Native reports an error. */
function findUnwrappedStrings(node: ReactTestRendererJSON | string): string[] {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : (node.children ?? []).flatMap(findUnwrappedStrings);
}

async function openRoute(pathname: string, session = ACTIVE_SESSION): Promise<void> {
  setSession(session);
  renderRouter(ROUTES_DIRECTORY, { initialUrl: pathname + SEARCH_PARAMS });
  // The first pass loads the screen's record, and the second what its sections then request.
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function navigateThrough(pathnames: string[]): Promise<void> {
  for (const pathname of pathnames) {
    testRouter.navigate(pathname);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

async function pressAndroidBack(): Promise<void> {
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  await act(() => jest.advanceTimersByTimeAsync(100));
}

function setWindowWidth(width: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), width } });
}

function expectRenderedRoute(pathname: string): void {
  expect(screen).toHavePathname(pathname);
  expect(screen.getAllByRole("heading")).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(findUnwrappedStrings)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
  expect(TZDate).not.toHaveBeenCalled();
}

beforeEach(() => {
  setWindowWidth(NARROW_WINDOW_WIDTH);
  Object.assign(SAMPLE_RECORD_BY_COLLECTION, INITIAL_RECORDS);
  consoleError.mockClear();
  jest.mocked(TZDate).mockClear();
  registerServices({ auth: {}, functionsUrl: "https://functions.example" });
});

// An unmounted `AppModal` releases its presentation lock after a timeout.
afterEach(() => jest.advanceTimersByTimeAsync(100));

test.each(listSignedInPathnames())("%s renders on a phone", async (pathname) => {
  await openRoute(pathname);

  expectRenderedRoute(pathname);
});

test.each(SESSIONS_WITHOUT_COMPANY)("%s renders on a phone", async (pathname, session) => {
  await openRoute(pathname, session);

  expectRenderedRoute(pathname);
});

test.each(SESSIONS_WITHOUT_COMPANY)(
  "an unknown path offers a way to %s",
  async (pathname, session) => {
    await openRoute("/no-such-page", session);

    await act(async () => fireEvent.press(screen.getByText("Go to the start")));

    expect(screen).toHavePathname(pathname);
  },
);

test("a double tap on a part opens its screen once", async () => {
  await openRoute("/stock");
  const row = screen.getByText("Alternator");

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });
  testRouter.back();

  expect(screen).toHavePathname("/stock");
});

test("typing a bin's name on the Scan screen lists that bin", async () => {
  await openRoute("/scan");
  const field = screen.getByLabelText("Scan or type a code");

  fireEvent.changeText(field, "a-1");
  await act(async () => fireEvent(field, "submitEditing", { nativeEvent: { text: "a-1" } }));

  expect(screen).toHavePathnameWithParams("/stock?location=A-1");
});

test("a screen far back in the history is unmounted", async () => {
  await openRoute("/stock/new");

  await navigateThrough(OTHER_SECTION_PATHNAMES);

  expect(screen.queryByText("New part", { includeHiddenElements: true })).toBeNull();
});

test("a form far back in the history keeps its unsaved changes", async () => {
  await openRoute("/stock/new");
  await act(async () => fireEvent.changeText(screen.getByLabelText("Title"), "Bonnet"));

  await navigateThrough(OTHER_SECTION_PATHNAMES);

  expect(screen.getByDisplayValue("Bonnet", { includeHiddenElements: true })).toBeTruthy();
});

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

test("the profile's SMS section, which loads late, follows the account buttons", async () => {
  await openRoute("/profile");

  expect(screen.getAllByRole("heading").at(-1)).toHaveTextContent("Codes by SMS");
});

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

test("the summary of a counter sale names a part that has no price", async () => {
  await openRoute("/");
  await navigateThrough([`/counter-sale?partIds=${SAMPLE_ID}`]);
  await act(async () => fireEvent.changeText(screen.getByLabelText("Unit price"), ""));

  await pressButton("Complete sale");

  expect(screen.getByText("Alternator This part has no price yet.")).toBeOnTheScreen();
});

test("a shipped order offers its invoice outside the scrolling content", async () => {
  SAMPLE_RECORD_BY_COLLECTION.orders = { ...INITIAL_RECORDS.orders, state: "shipped" };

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
  const company = { ...SAMPLE_COMPANY, phone: "+49 231 5550199" };

  await act(async () => setSession({ ...ACTIVE_SESSION, company }));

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
