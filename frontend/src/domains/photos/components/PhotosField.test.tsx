import { fireEvent, renderAsync, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";
import { useForm } from "react-hook-form";
import { Button } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { PhotosField } from "./PhotosField";
import { useFormSubmission } from "../../../hooks/useFormSubmission";
import { registerServices } from "../../../services/services";
import { useSessionStore } from "../../../store/session";
import { LIGHT_THEME } from "../../../theme/theme";
import { encodePhoto } from "../services/encodePhoto";

jest.mock("@react-native-community/netinfo", () => ({}));
jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-image-picker", () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
jest.mock("../services/encodePhoto", () => ({ encodePhoto: jest.fn() }));
jest.useFakeTimers();

const JPEGS = { full: Uint8Array.of(1), thumbnail: Uint8Array.of(2) };
const ASSET = { uri: "file:///camera/1.jpg" };
const onSubmit = jest.fn();

function PhotoForm() {
  const form = useForm({ defaultValues: { photos: [] } });
  const submission = useFormSubmission(form, (values) => onSubmit(values));
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <PhotosField control={form.control} name="photos" maxCount={2} />
      <Button title="Save" onPress={() => void submission.run()} />
    </ThemeProvider>
  );
}

beforeEach(async () => {
  jest.clearAllMocks();
  registerServices({ functionsUrl: "https://functions.example" });
  useSessionStore.setState({ status: "active", userId: "user", company: { id: "company" } });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ assets: [ASSET] });
  encodePhoto.mockResolvedValue(JPEGS);
  await renderAsync(<PhotoForm />);
});

test("a denied camera shows the explanation with a link to the settings", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  fireEvent.press(screen.getByText("Camera"));
  await screen.findByText(/not allowed to use the camera/);
  fireEvent.press(screen.getByText("Open settings"));

  expect(openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test("Save waits for a photo that is still being encoded", async () => {
  encodePhoto.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 500, JPEGS)));
  fireEvent.press(screen.getByText("Camera"));
  await waitFor(() => expect(encodePhoto).toHaveBeenCalled());

  fireEvent.press(screen.getByText("Save"));

  await waitFor(() => expect(onSubmit).toHaveBeenCalledWith({ photos: [expect.any(String)] }));
});

test("photos past the limit are refused and the others are kept", async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  fireEvent.press(screen.getByText("Gallery"));

  await screen.findByText(/The limit is 2 photos/);
  expect(screen.getAllByRole("button", { name: /Edit photo/ })).toHaveLength(2);
});
