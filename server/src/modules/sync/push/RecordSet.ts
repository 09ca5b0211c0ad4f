import type {VersionedRecord} from '@kilau/domain';
import type {RecordChange} from '../../orders/buildOrderWrites';

/** The records of one kind that a push has loaded or changed. */
export class RecordSet<Item extends VersionedRecord> {
  private readonly storedItems = new Map<string, Item>();
  private readonly changedItems = new Map<string, Item>();

  /** `version` is the version that changed records get. */
  constructor(
    storedItems: Item[],
    private readonly version: number,
  ) {
    storedItems.forEach(item => this.storedItems.set(item.id, item));
  }

  addChanged(items: Item[]): void {
    for (const item of items) {
      this.changedItems.set(item.id, {...item, version: this.version});
    }
  }

  get(id: string): Item | undefined {
    return this.changedItems.get(id) ?? this.storedItems.get(id);
  }

  getAll(): Item[] {
    return [...new Map([...this.storedItems, ...this.changedItems]).values()];
  }

  getChanges(): RecordChange<Item>[] {
    return [...this.changedItems.values()].map(current => ({
      previous: this.storedItems.get(current.id),
      current,
    }));
  }

  getCreated(): Item[] {
    return [...this.changedItems.values()].filter(
      item => !this.storedItems.has(item.id),
    );
  }

  getUpdated(): Item[] {
    return [...this.changedItems.values()].filter(item =>
      this.storedItems.has(item.id),
    );
  }
}
