/** The event API of an Expo shared object. */
export class NativeEmitter {
  private listeners = new Set<{ eventName: string; listener(event?: unknown): void }>();

  addListener(eventName, listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(eventName, event?) {
    for (const entry of [...this.listeners])
      if (entry.eventName === eventName) entry.listener(event);
  }
}
