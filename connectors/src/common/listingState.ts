import type { ChannelConnection, RemoteState } from "@bielora/core/channels/connector";
import { isEqual } from "es-toolkit";

function getStateKey(sku: string): string {
  return `listing:${sku}`;
}

/** The stored state of one listing. */
export class ListingState {
  /** True if nothing was stored when this state was loaded. */
  readonly isNew: boolean;

  private constructor(
    private readonly connection: ChannelConnection,
    readonly sku: string,
    public values: RemoteState,
  ) {
    this.isNew = Object.keys(values).length === 0;
  }

  static async load(connection: ChannelConnection, sku: string): Promise<ListingState> {
    return new ListingState(connection, sku, await connection.getRemoteState(getStateKey(sku)));
  }

  async save(changes: RemoteState): Promise<void> {
    const values = { ...this.values, ...changes };
    if (isEqual(values, this.values)) return;
    await this.connection.setRemoteState(getStateKey(this.sku), values);
    this.values = values;
  }
}
