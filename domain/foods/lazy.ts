const MAX_CACHED_KEYS = 10_000;

/** Returns a getter that calls `create` on first use, which keeps that work out of app launch. */
export function createLazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

/** Like `createLazy`, with one value for each key. The cache is emptied when it is full. */
export function createLazyMap<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    let value = values.get(key);
    if (value === undefined) {
      value = create(key);
      if (values.size >= MAX_CACHED_KEYS) values.clear();
      values.set(key, value);
    }
    return value;
  };
}
