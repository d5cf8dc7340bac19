/** Assigns the integer ids that 3.x uses in place of UUIDs, counting from 1 in seed order. */
export class IdSequence {
  private readonly idsByUuid = new Map<string, number>();

  constructor(seedItems: { uuid: string }[]) {
    seedItems.forEach(item => this.getId(item.uuid));
  }

  getId(uuid: string): number {
    const id = this.idsByUuid.get(uuid) ?? this.idsByUuid.size + 1;
    this.idsByUuid.set(uuid, id);
    return id;
  }

  findItem<Item extends { uuid: string }>(items: Item[], id: string | undefined): Item | undefined {
    return items.find(item => this.getId(item.uuid) === Number(id));
  }
}
