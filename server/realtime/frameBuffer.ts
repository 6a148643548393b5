import { setTimeout as sleep } from 'node:timers/promises';

/** Keeps each member's latest item, and flushes an organization's items `intervalMs` after its first. */
export class FrameBuffer<Item> {
  private readonly itemsByOrgId = new Map<string, Map<string, Item>>();

  constructor(
    private readonly intervalMs: number,
    private readonly sendFrame: (orgId: string, items: Item[]) => void,
  ) {}

  deleteItem(orgId: string, memberId: string): void {
    this.itemsByOrgId.get(orgId)?.delete(memberId);
  }

  setItem(orgId: string, memberId: string, item: Item): void {
    let items = this.itemsByOrgId.get(orgId);
    if (items === undefined) {
      items = new Map();
      this.itemsByOrgId.set(orgId, items);
      void sleep(this.intervalMs, undefined, { ref: false }).then(() => {
        this.flushItems(orgId);
      });
    }
    items.set(memberId, item);
  }

  private flushItems(orgId: string): void {
    const items = [...(this.itemsByOrgId.get(orgId)?.values() ?? [])];
    this.itemsByOrgId.delete(orgId);
    if (items.length > 0) {
      this.sendFrame(orgId, items);
    }
  }
}
