import { existsSync } from "node:fs";
import path from "node:path";

export const PHONE_VIEWPORT = { width: 360, height: 780 };
export const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

function findChromium(): string {
  const candidates = (process.env.PATH ?? "")
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium was not found on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export const BROWSER_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  ],
};
