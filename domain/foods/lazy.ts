/** Returns a getter that calls `create` on first use, which keeps that work out of app launch. */
export function createLazy<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
