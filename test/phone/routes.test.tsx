import type { Session } from "@bielora/frontend/src/store/session";
import { TZDate } from "@date-fns/tz";
import { act, fireEvent, screen, testRouter } from "expo-router/testing-library";
import type { ReactTestRendererJSON } from "react-test-renderer";

import { navigateThrough, openRoute, routeContext } from "./appHarness";
import { SAMPLE_ID, SAMPLE_MEMBER } from "./sampleRecords";

// A spy: `TZDate` requires Intl polyfills on Hermes, so no screen may construct one.
jest.mock("@date-fns/tz", () => {
  const library = jest.requireActual("@date-fns/tz");
  return { TZDate: jest.fn((...args) => new library.TZDate(...args)) };
});
const OTHER_SECTION_PATHNAMES = [
  "/customers",
  "/invoices",
  "/team",
  "/settings",
  "/profile",
  "/sync",
];

const SESSIONS_WITHOUT_COMPANY: [pathname: string, session: Session][] = [
  ["/sign-in", { status: "signedOut" }],
  ["/setup", { status: "noCompany", email: SAMPLE_MEMBER.email }],
  ["/unreachable", { status: "unreachable" }],
];

const consoleError = jest.spyOn(console, "error");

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

function expectRenderedRoute(pathname: string): void {
  expect(screen).toHavePathname(pathname);
  expect(screen.getAllByRole("heading")).not.toHaveLength(0);
  expect([screen.toJSON()].flat().flatMap(findUnwrappedStrings)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
  expect(TZDate).not.toHaveBeenCalled();
}

beforeEach(() => {
  consoleError.mockClear();
  jest.mocked(TZDate).mockClear();
});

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
