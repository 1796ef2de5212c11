import { existsSync } from "node:fs";
import path from "node:path";

export const PHONE_VIEWPORT = { width: 360, height: 780 };
export const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

export const FULL_BROWSER_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Returns `CHROMIUM_PATH`, or else the path of the first of `names` that is on `PATH`. */
export function findChromium(names: string[]): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = names.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium was not found on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export const BROWSER_LAUNCH_OPTIONS = {
  // The headless shell opens a context with much less CPU time.
  executablePath: findChromium(["chromium-headless-shell", ...FULL_BROWSER_NAMES]),
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  ],
};
