import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const SOURCE_DIRECTORIES = ["core/src", "backend/src", "frontend/src", "frontend/app"];

/** Every shipped source file that can reach Firestore. */
export const SOURCE_FILES = SOURCE_DIRECTORIES.flatMap((directory) =>
  readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => path.posix.join(directory, ...fileName.split(path.sep)))
    .map((filePath) => ({ filePath, text: readFileSync(filePath, "utf8") })),
);
