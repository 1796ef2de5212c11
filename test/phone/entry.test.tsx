import { registerRootComponent } from "expo";

jest.mock("@bielora/frontend/src/App", () => ({ App: () => null }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

/** Runs the production entry and returns the props of the root element that it registers. */
function runEntry(apiKey: string, projectId: string) {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  });
  jest.isolateModules(() => jest.requireActual("../../frontend/index"));
  const [renderRoot] = jest.mocked(registerRootComponent).mock.lastCall;
  return renderRoot().props;
}

test("connects the app to the configured project", () => {
  const { services } = runEntry("key", "demo-bielora");
  expect(services.firestore.app.options).toEqual({ apiKey: "key", projectId: "demo-bielora" });
  expect(services.functionsUrl).toBe("https://europe-west1-demo-bielora.cloudfunctions.net");
});

test("names every missing setting", () => {
  expect(runEntry("", "").message).toBe(
    "Missing or invalid settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_PROJECT_ID",
  );
});
