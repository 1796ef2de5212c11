import path from "node:path";

import { registerServices } from "@bielora/frontend/src/services/services";
import { type Session, setSession } from "@bielora/frontend/src/store/session";
import {
  act,
  fireEvent,
  getMockContext,
  renderRouter,
  screen,
  testRouter,
} from "expo-router/testing-library";
import { Dimensions } from "react-native";

import {
  SAMPLE_COMPANY,
  SAMPLE_ID,
  SAMPLE_MEMBER,
  SAMPLE_RECORD_BY_COLLECTION,
} from "./sampleRecords";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("firebase/auth", () => ({}));
jest.mock("firebase/firestore", () => jest.requireActual("./fakeFirestore").fakeFirestore);
// Callables never answer, so the parts of a screen that need one stay in their loading state.
export const mockCallable = jest.fn(() => new Promise(() => {}));
jest.mock("firebase/functions", () => ({ httpsCallable: () => mockCallable }));

const ROUTES_DIRECTORY = path.resolve(__dirname, "../../frontend/app");

/** Some routes redirect without these. */
const SEARCH_PARAMS = `?orderId=${SAMPLE_ID}&vehicleId=${SAMPLE_ID}`;

export const NARROW_WINDOW_WIDTH = 750;
export const WIDE_WINDOW_WIDTH = 1200;

const ACTIVE_SESSION = {
  status: "active",
  userId: SAMPLE_ID,
  member: SAMPLE_MEMBER,
  company: SAMPLE_COMPANY,
} as Session;

const INITIAL_RECORDS = { ...SAMPLE_RECORD_BY_COLLECTION };

// Imported before the tests, so that compiling the app does not count toward the first one's timeout.
export const routeContext = getMockContext(ROUTES_DIRECTORY);
for (const fileName of routeContext.keys()) routeContext(fileName);

export async function openRoute(pathname: string, session = ACTIVE_SESSION): Promise<void> {
  setSession(session);
  renderRouter(ROUTES_DIRECTORY, { initialUrl: pathname + SEARCH_PARAMS });
  // The first pass loads the screen's record, and the second what its sections then request.
  await act(() => jest.advanceTimersByTimeAsync(100));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function navigateThrough(pathnames: string[]): Promise<void> {
  for (const pathname of pathnames) {
    testRouter.navigate(pathname);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

export async function pressButton(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export function setWindowWidth(width: number): void {
  Dimensions.set({ window: { ...Dimensions.get("window"), width } });
}

export async function updateCompany(changes: Partial<typeof SAMPLE_COMPANY>): Promise<void> {
  await act(async () =>
    setSession({ ...ACTIVE_SESSION, company: { ...SAMPLE_COMPANY, ...changes } }),
  );
}

beforeEach(() => {
  setWindowWidth(NARROW_WINDOW_WIDTH);
  Object.assign(SAMPLE_RECORD_BY_COLLECTION, INITIAL_RECORDS);
  registerServices({ auth: {}, functionsUrl: "https://functions.example" });
});

// An unmounted `AppModal` releases its presentation lock after a timeout.
afterEach(() => jest.advanceTimersByTimeAsync(100));
