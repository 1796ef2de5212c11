import type { ChannelConnection, RemoteState } from "@bielora/core/channels/connector";
import type { Listing } from "@bielora/core/channels/connectorListing";
import { clamp, isEqual } from "es-toolkit";

/** The stored state of one listing. */
export class ListingState {
  private constructor(
    private readonly connection: ChannelConnection,
    private readonly key: string,
    public values: RemoteState,
  ) {}

  static async load(connection: ChannelConnection, sku: string): Promise<ListingState> {
    const key = `listing:${sku}`;
    return new ListingState(connection, key, await connection.getRemoteState(key));
  }

  /** True once a request that can create the listing may have reached the provider. */
  get mayExist(): boolean {
    return this.values.quantity !== undefined;
  }

  /**
   * True if the available quantity is the one last published. A lower quantity at the provider then
   * means a sale whose order is not imported yet, and restoring it would sell those units twice.
   */
  hasSameQuantity(listing: Listing): boolean {
    return this.values.quantity === String(listing.availableQuantity);
  }

  /** Keeps a lower `remoteQuantity` while `hasSameQuantity` holds. */
  getQuantityToPublish(listing: Listing, remoteQuantity: number | null | undefined): number {
    const { availableQuantity } = listing;
    if (!this.hasSameQuantity(listing)) return availableQuantity;
    return clamp(remoteQuantity ?? availableQuantity, 0, availableQuantity);
  }

  /** Call before creating, so that a listing whose response is lost can still be withdrawn. */
  async markMayExist(): Promise<void> {
    if (!this.mayExist) await this.saveQuantity(0);
  }

  saveQuantity(quantity: number, changes: RemoteState = {}): Promise<void> {
    return this.save({ ...changes, quantity: String(quantity) });
  }

  async save(changes: RemoteState): Promise<void> {
    const values = { ...this.values, ...changes };
    if (!isEqual(values, this.values)) await this.connection.setRemoteState(this.key, values);
    this.values = values;
  }
}
