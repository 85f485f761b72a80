import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from "firebase/firestore";

const PERMISSION_DENIED = { code: "permission-denied" };
const STORED_DATA = { isPro: false };

const databases = {};
let environment;

beforeAll(async () => {
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: "demo-crispling-rules",
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    await setDoc(doc(database, "usage/alice"), STORED_DATA);
    await setDoc(doc(database, "entitlements/alice"), STORED_DATA);
  });
  databases.owner = environment.authenticatedContext("alice").firestore();
  databases.stranger = environment.authenticatedContext("bob").firestore();
  databases.signedOut = environment.unauthenticatedContext().firestore();
});

afterAll(() => environment.cleanup());

describe.each(["usage", "entitlements"])("%s/{uid}", (collectionId) => {
  const getReference = (role, uid = "alice") => doc(databases[role], collectionId, uid);

  test("can be read by its owner", async () => {
    expect((await getDoc(getReference("owner"))).data()).toEqual(STORED_DATA);
  });

  test.each(["stranger", "signedOut"])("cannot be read by %s", async (role) => {
    await expect(getDoc(getReference(role))).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test("cannot be created by the user whom it names", async () => {
    const creation = setDoc(getReference("stranger", "bob"), { isPro: true });
    await expect(creation).rejects.toMatchObject(PERMISSION_DENIED);
  });

  describe.each(["owner", "stranger", "signedOut"])("%s", (role) => {
    test.each([
      ["list", () => getDocs(collection(databases[role], collectionId))],
      ["overwrite", () => setDoc(getReference(role), { isPro: true })],
      ["update", () => updateDoc(getReference(role), { isPro: true })],
      ["delete", () => deleteDoc(getReference(role))],
    ])("cannot %s", async (_operationName, runOperation) => {
      await expect(runOperation()).rejects.toMatchObject(PERMISSION_DENIED);
    });
  });
});

describe.each(["aiBudget/0_2026-06-10", "users/alice", "usage/alice/days/1"])("%s", (path) => {
  test.each(["owner", "stranger", "signedOut"])("is closed to %s", async (role) => {
    const reference = doc(databases[role], path);
    await expect(getDoc(reference)).rejects.toMatchObject(PERMISSION_DENIED);
    await expect(setDoc(reference, {})).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
