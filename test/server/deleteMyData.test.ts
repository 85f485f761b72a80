import { getServerData, NO_SERVER_DATA } from "./support/emulatorData";
import {
  ACTIVE_ENTITLEMENT,
  createCaller,
  createSubscriber,
  getOutcome,
} from "./support/inProcess";
import { setUpMockAi } from "./support/mockAi";
import { createPlanRequest, createRescueRequest, createScanRequest } from "./support/requests";

const ALL_SERVER_DATA = { hasAuthUser: true, collections: ["entitlements", "usage"] };

const mockAi = setUpMockAi();

async function createCallerWithData() {
  const caller = await createSubscriber();
  await caller.scan();
  return caller;
}

test("removes the thumbnails, the documents and the Auth user", async () => {
  const caller = await createCallerWithData();
  expect(await caller.call("deleteMyData")).toEqual({});
  expect(caller.deleteThumbnails.mock.calls).toEqual([[caller.uid]]);
  expect(await getServerData(caller.uid)).toEqual(NO_SERVER_DATA);
});

test("leaves another user's data, even if the request names that user", async () => {
  const [caller, otherCaller] = await Promise.all([createCaller(), createCallerWithData()]);
  await caller.call("deleteMyData", { uid: otherCaller.uid });
  expect(await getServerData(otherCaller.uid)).toEqual(ALL_SERVER_DATA);
});

test("is idempotent", async () => {
  const caller = await createCallerWithData();
  await caller.call("deleteMyData");
  expect(await caller.call("deleteMyData")).toEqual({});
});

test("keeps the Auth user for a retry when the thumbnail store fails", async () => {
  const caller = await createCallerWithData();
  caller.deleteThumbnails.mockRejectedValueOnce(new Error("Unreachable"));
  expect(await getOutcome(caller.call("deleteMyData"))).toBe("internal");
  expect(await getServerData(caller.uid)).toEqual(ALL_SERVER_DATA);
});

test.each([
  ["analyzePhoto", createScanRequest()],
  ["generateRescue", createRescueRequest()],
  ["generatePlan", createPlanRequest()],
  ["syncEntitlement", {}],
])("a late %s recreates nothing and does not reach the AI", async (name, request) => {
  const caller = await createSubscriber();
  await caller.call("deleteMyData");
  await getOutcome(caller.call(name, request));
  expect(await getServerData(caller.uid)).toEqual(NO_SERVER_DATA);
  expect(mockAi.requests).toEqual([]);
});

test("a scan in flight recreates nothing", async () => {
  const caller = await createCaller();
  const heldResponse = mockAi.holdNextResponse();
  const scanOutcome = getOutcome(caller.scan());
  const releaseResponse = await heldResponse;
  await caller.call("deleteMyData");
  releaseResponse();
  expect(await scanOutcome).toBe("unauthenticated");
  expect(await getServerData(caller.uid)).toEqual(NO_SERVER_DATA);
});

test.each([
  ["first", createCaller],
  ["later", createSubscriber],
])("a %s entitlement sync in flight recreates nothing", async (_description, createUser) => {
  const caller = await createUser();
  caller.getEntitlement.mockImplementationOnce(async () => {
    await caller.call("deleteMyData");
    return { ...ACTIVE_ENTITLEMENT, inTrial: true };
  });
  expect(await getOutcome(caller.call("syncEntitlement"))).toBe("unauthenticated");
  expect(await getServerData(caller.uid)).toEqual(NO_SERVER_DATA);
});
