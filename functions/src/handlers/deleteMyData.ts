import type { CallContext } from "../dependencies";
import { deleteUserData } from "../firestore/userData";

export async function handleCall({ uid, thumbnailStore }: CallContext): Promise<object> {
  // Thumbnails first: if this fails, the Auth user still exists and the client can retry.
  await thumbnailStore?.deleteAll(uid);
  await deleteUserData(uid);
  return {};
}
