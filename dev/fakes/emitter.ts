interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(handler: (value: Value) => void): () => void;
}

/** Queues values until the first subscription, as a platform does with what launched the app. */
export function createQueuedEmitter<Value>(): Emitter<Value> {
  const handlers = new Set<(value: Value) => void>();
  const queuedValues: Value[] = [];

  return {
    emit(value) {
      if (handlers.size === 0) queuedValues.push(value);
      for (const handler of handlers) handler(value);
    },
    subscribe(handler) {
      handlers.add(handler);
      for (const value of queuedValues.splice(0)) handler(value);
      return () => handlers.delete(handler);
    },
  };
}
