export class EventSource<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe = (listener: (event: Event) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected hasListeners() {
    return this.listeners.size > 0;
  }

  protected emitEvent(event: Event) {
    [...this.listeners].forEach((listener) => listener(event));
  }
}
