import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { PROJECT_ROOT } from "./paths";

const RULES_DIRECTORY = path.join(PROJECT_ROOT, "backend/rules");

/** Joins the per-area files in `backend/rules/`, since the rules language has no imports. */
export function assembleRules(): string {
  const sections = readdirSync(RULES_DIRECTORY)
    .sort()
    .map(
      (fileName) => `// ${fileName}\n${readFileSync(path.join(RULES_DIRECTORY, fileName), "utf8")}`,
    );
  return [
    "rules_version = '2';",
    "service cloud.firestore {",
    "match /databases/{database}/documents {",
    ...sections,
    "}",
    "}",
  ].join("\n");
}
