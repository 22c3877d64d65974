/** An in-memory cache that evicts its oldest entry once it holds `capacity` entries. */
export class BoundedCache<Key, Value extends object | number | null> {
  private readonly entries = new Map<Key, Value>();
  private readonly capacity: number;

  constructor(capacity: number) {
    this.capacity = capacity;
  }

  getOrCompute(key: Key, computeValue: () => Value): Value {
    const cachedValue = this.entries.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const value = computeValue();
    if (this.entries.size >= this.capacity) this.evictOldestEntry();
    this.entries.set(key, value);
    return value;
  }

  private evictOldestEntry(): void {
    const oldestKey = this.entries.keys().next();
    if (!oldestKey.done) this.entries.delete(oldestKey.value);
  }
}
