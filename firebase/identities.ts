import type { KeyValueStorage } from "@/services/keyValueStorage";

const STORAGE_KEY = "crispling-identity:generations";

/**
 * Each identity has a generation number, which names its Firebase app and therefore its persisted
 * session. Retiring an identity is one local write; no credential is copied.
 */
interface Identities {
  current: number;
  retired: number[];
}

const INITIAL_IDENTITIES: Identities = { current: 1, retired: [] };

/** Operations run in call order, so that `read` reflects every earlier update. */
export function createIdentityStore(storage: KeyValueStorage) {
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: (identities: Identities) => Promise<Result>) {
    const result = queue.then(async () => {
      const json = await storage.getItem(STORAGE_KEY);
      return operation(json === null ? INITIAL_IDENTITIES : (JSON.parse(json) as Identities));
    });
    queue = result.catch(() => undefined);
    return result;
  }

  function update(transform: (identities: Identities) => Identities): Promise<void> {
    return enqueue((identities) =>
      storage.setItem(STORAGE_KEY, JSON.stringify(transform(identities))),
    );
  }

  return {
    read: () => enqueue(async (identities) => identities),
    retireCurrent: () =>
      update(({ current, retired }) => ({ current: current + 1, retired: [...retired, current] })),
    removeRetired: (generation: number) =>
      update(({ current, retired }) => ({
        current,
        retired: retired.filter((candidate) => candidate !== generation),
      })),
  };
}
