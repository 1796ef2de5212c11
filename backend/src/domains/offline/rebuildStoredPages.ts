import { addMinutes } from "date-fns/addMinutes";
import { subDays } from "date-fns/subDays";
import { noop } from "es-toolkit";

import { STORED_COLLECTIONS, visitChanges } from "./readChanges";
import { STORED_PAGES } from "./storedPages";
import type { CompanyContext } from "../../auth/context";
import { createSystemContext } from "../../auth/systemContext";
import { getCollection, getCompanyReference, readRequired } from "../../db/references";
import { writeInBatches } from "../../db/writeInBatches";
import type { Dependencies } from "../../dependencies";

const MAX_PAGE_AGE_DAYS = 7;

/** No company is started after this time, which leaves the last one room before the timeout. */
const MAX_RUN_MINUTES = 4;

async function rebuildCompanyPages(context: CompanyContext): Promise<void> {
  await writeInBatches(getCollection(context, STORED_PAGES), (batch, page) => batch.delete(page));
  if ((await readRequired(getCompanyReference(context))).closedAt) return;
  for (const collection of STORED_COLLECTIONS) await visitChanges(context, collection, 0, noop);
}

/** Rewrites each company's stored pages weekly, which drops the outdated versions of records. */
export async function rebuildStoredPages(dependencies: Dependencies): Promise<void> {
  const startedAt = dependencies.getNow();
  const oldestPageQuery = dependencies.firestore
    .collectionGroup(STORED_PAGES.name)
    .where("createdAt", "<", subDays(startedAt, MAX_PAGE_AGE_DAYS))
    .select("companyId")
    .limit(1);
  while (dependencies.getNow() < addMinutes(startedAt, MAX_RUN_MINUTES)) {
    const [oldestPage] = (await oldestPageQuery.get()).docs;
    if (!oldestPage) return;
    await rebuildCompanyPages(createSystemContext(dependencies, oldestPage.get("companyId")));
  }
}
