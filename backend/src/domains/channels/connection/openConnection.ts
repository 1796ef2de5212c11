import { hash } from "node:crypto";

import type { ChannelConnection, RemoteState } from "@bielora/core/channels/connector";
import type { Credentials, ProviderSettings } from "@bielora/core/channels/provider";
import { type CompanyRecord, defineCollection } from "@bielora/core/common/collection";
import type { Company } from "@bielora/core/company/company";

import {
  type ConnectionRecord,
  decryptCredentials,
  getConnectionReference,
  updateStoredCredentials,
} from "./connectionRecord";
import type { CompanyContext } from "../../../auth/context";
import { runWithLock } from "../../../db/lock";
import { getCollection, getCompanyReference, readRequired } from "../../../db/references";

interface RemoteStateRecord extends CompanyRecord {
  channelId: string;
  state: RemoteState;
}

export const REMOTE_STATES = defineCollection<RemoteStateRecord>("remoteStates");

export interface OpenConnection extends ChannelConnection {
  company: Company;
  record: ConnectionRecord;
}

/** Form input that takes precedence over the stored values without being stored. */
export interface ConnectionDraft {
  settings: ProviderSettings;
  secrets: Credentials;
}

export interface ConnectionOptions {
  draft?: ConnectionDraft;
  /** Saves a read if the caller has just read the company. */
  company?: Company;
}

/** Loads a connection for provider calls. A channel's `connectionId` is the channel's id. */
export async function openConnection(
  context: CompanyContext,
  connectionId: string,
  options: ConnectionOptions = {},
): Promise<OpenConnection> {
  const { draft } = options;
  const [company, record] = await Promise.all([
    options.company ?? readRequired(getCompanyReference(context)),
    readRequired(getConnectionReference(context, connectionId)),
  ]);
  const remoteStates = getCollection(context, REMOTE_STATES);
  const getStateId = (key: string): string => hash("sha256", `${connectionId}/${key}`);
  let storedCredentials = decryptCredentials(context, record);

  return {
    company,
    record,
    settings: draft?.settings ?? record.settings,
    connectedAt: record.connectedAt ?? context.getNow(),
    get credentials() {
      return { ...storedCredentials, ...draft?.secrets };
    },
    async updateCredentials(update) {
      storedCredentials = await updateStoredCredentials(context, connectionId, update);
      return { ...storedCredentials, ...draft?.secrets };
    },
    async getRemoteState(key) {
      return (await remoteStates.doc(getStateId(key)).get()).data()?.state ?? {};
    },
    async setRemoteState(key, state) {
      const id = getStateId(key);
      await remoteStates.doc(id).set({ id, companyId: company.id, channelId: connectionId, state });
    },
    runWithLock: (key, task) => runWithLock(context, `${connectionId}/${key}`, task),
  };
}
