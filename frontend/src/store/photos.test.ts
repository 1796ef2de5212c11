import { loadLocalPhotos, releaseLocalPhotos, saveLocalPhoto, usePhotoFileStore } from "./photos";
import { useSessionStore } from "./session";
import { getPhotoFileName } from "../services/offline/localPhotos";
import { listPhotoFiles, readPhotoFile } from "../services/storage/photoFiles";

// jest-expo's in-memory file system dates every file in 1970, so each counts as old.
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const SCOPE = { userId: "user", companyId: "company" };
const JPEGS = { full: Uint8Array.of(1, 2, 3), thumbnail: Uint8Array.of(4) };

let photoId: string;

function readFullPhoto() {
  return readPhotoFile(SCOPE, getPhotoFileName(photoId, "full"));
}

beforeEach(async () => {
  useSessionStore.setState({
    status: "active",
    userId: SCOPE.userId,
    company: { id: SCOPE.companyId },
  });
  photoId = await saveLocalPhoto(JPEGS);
});

test("a queued command's photo is still a document file after a restart", async () => {
  usePhotoFileStore.setState({}, true);

  await loadLocalPhotos(SCOPE, [{ writes: [{ fields: { photos: [photoId] } }] }]);

  expect(usePhotoFileStore.getState()[getPhotoFileName(photoId, "full")]).toContain("/document/");
  expect(await readFullPhoto()).toEqual(JPEGS.full);
});

test("an old photo that no command uses is deleted at the next start", async () => {
  await loadLocalPhotos(SCOPE, []);

  expect(await readFullPhoto()).toBeNull();
});

test("a released photo is deleted", async () => {
  await releaseLocalPhotos(SCOPE, [photoId]);

  expect(await readFullPhoto()).toBeNull();
});

test("another user of the device does not see the photo", async () => {
  expect(await listPhotoFiles({ ...SCOPE, userId: "next-user" })).toEqual([]);
});
