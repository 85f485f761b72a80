import { createTaskQueue } from "@/domain/taskQueue";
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
  const enqueueTask = createTaskQueue();

  function withIdentities<Result>(operation: (identities: Identities) => Promise<Result>) {
    return enqueueTask(async () => {
      const json = await storage.getItem(STORAGE_KEY);
      return operation(json === null ? INITIAL_IDENTITIES : (JSON.parse(json) as Identities));
    });
  }

  function updateIdentities(transform: (identities: Identities) => Identities): Promise<void> {
    return withIdentities((identities) =>
      storage.setItem(STORAGE_KEY, JSON.stringify(transform(identities))),
    );
  }

  return {
    readIdentities: () => withIdentities(async (identities) => identities),
    retireCurrent: () =>
      updateIdentities(({ current, retired }) => ({
        current: current + 1,
        retired: [...retired, current],
      })),
    removeRetired: (generation: number) =>
      updateIdentities(({ current, retired }) => ({
        current,
        retired: retired.filter((candidate) => candidate !== generation),
      })),
  };
}
