import {
  countParallelOutcomes,
  createCaller,
  createSubscriber,
  getOutcome,
} from "./support/inProcess";
import { APPLES, respondWithContent, respondWithItems, setUpMockAi } from "./support/mockAi";

const mockAi = setUpMockAi();

/** Creates a free user whose first, uncounted scan is used. */
async function createReturningCaller() {
  const caller = await createCaller();
  await caller.scan();
  return caller;
}

/** Starts a scan and holds it at the AI. Resolves with a function that finishes it. */
async function startScan(caller, overrides?) {
  const heldResponse = mockAi.holdNextResponse();
  const outcome = getOutcome(caller.scan(overrides));
  const releaseResponse = await heldResponse;
  return () => {
    releaseResponse();
    return outcome;
  };
}

describe("the free limit", () => {
  test("allows the first scan and one more, then refuses without calling the AI", async () => {
    const caller = await createCaller();
    expect((await caller.scan()).scansLeft).toBe(1);
    expect((await caller.scan()).scansLeft).toBe(0);
    expect(await getOutcome(caller.scan())).toBe("daily-limit");
    expect(mockAi.requests).toHaveLength(2);
  });

  test("does not count an empty scan", async () => {
    const caller = await createReturningCaller();
    mockAi.respond = respondWithItems([]);
    expect(await caller.scan()).toEqual({ items: [], scansLeft: 1 });
  });

  test("treats the first scan that finds food as the free one", async () => {
    const caller = await createCaller();
    mockAi.respond = respondWithItems([]);
    await caller.scan();
    mockAi.respond = respondWithItems([APPLES]);
    expect((await caller.scan()).scansLeft).toBe(1);
  });

  test("resets on the caller's next local date", async () => {
    const caller = await createReturningCaller();
    await caller.scan();
    expect(await getOutcome(caller.scan({ today: "2026-06-11" }))).toBe("ok");
  });

  test("gives no new scan for going back a day", async () => {
    const caller = await createReturningCaller();
    await caller.scan();
    expect(await getOutcome(caller.scan({ today: "2026-06-09" }))).toBe("daily-limit");
  });

  test.each(["2026-06-08", "2026-06-12"])("refuses today=%s on 10 June", async (today) => {
    const caller = await createCaller();
    expect(await getOutcome(caller.scan({ today }))).toBe("invalid");
  });

  test("ignores isPro in the request", async () => {
    const caller = await createReturningCaller();
    await caller.scan();
    expect(await getOutcome(caller.scan({ isPro: true }))).toBe("daily-limit");
  });

  test("counts a repeated scanId", async () => {
    const caller = await createReturningCaller();
    await caller.scan({ scanId: "repeated" });
    expect(await getOutcome(caller.scan({ scanId: "repeated" }))).toBe("daily-limit");
  });

  test("is exact under parallel calls", async () => {
    const caller = await createCaller();
    expect(await countParallelOutcomes(12, caller.scan)).toEqual({ ok: 2, "daily-limit": 10 });
  });

  test("is not used by a call that never finishes, as on a crashed instance", async () => {
    const caller = await createReturningCaller();
    const finishScan = await startScan(caller);
    expect(await getOutcome(caller.scan())).toBe("ok");
    await finishScan();
  });

  test("does not apply to a subscriber", async () => {
    const subscriber = await createSubscriber();
    await subscriber.scan();
    await subscriber.scan();
    expect(await subscriber.scan()).toEqual({ items: [APPLES], scansLeft: null });
  });
});

describe("replaces", () => {
  test("forgives a scan whose response was lost", async () => {
    const caller = await createReturningCaller();
    await caller.scan({ scanId: "lost" });
    expect(await caller.scan({ replaces: "lost" })).toEqual({ items: [APPLES], scansLeft: 0 });
  });

  test("restores a lost first scan", async () => {
    const caller = await createCaller();
    await caller.scan({ scanId: "lost" });
    expect((await caller.scan({ replaces: "lost" })).scansLeft).toBe(1);
  });

  test("forgives one scan a day", async () => {
    const caller = await createReturningCaller();
    await caller.scan({ scanId: "first" });
    await caller.scan({ scanId: "second", replaces: "first" });
    expect(await getOutcome(caller.scan({ replaces: "second" }))).toBe("daily-limit");
  });

  test("forgives nothing for an unknown id", async () => {
    const caller = await createReturningCaller();
    await caller.scan();
    expect(await getOutcome(caller.scan({ replaces: "unknown" }))).toBe("daily-limit");
  });

  test("keeps the refund when the replacement fails", async () => {
    const caller = await createReturningCaller();
    await caller.scan({ scanId: "lost" });
    mockAi.respond = respondWithContent("");
    await getOutcome(caller.scan({ replaces: "lost" }));
    mockAi.respond = respondWithItems([APPLES]);
    expect(await getOutcome(caller.scan())).toBe("ok");
  });

  describe.each(["retry", "abandoned"])("in a retry with scanId=%s", (scanId) => {
    const retry = { scanId, replaces: "abandoned" };

    test("forgives a scan that finishes during the retry", async () => {
      const caller = await createReturningCaller();
      const finishAbandonedScan = await startScan(caller, { scanId: "abandoned" });
      const finishRetry = await startScan(caller, retry);
      await finishAbandonedScan();
      expect(await finishRetry()).toBe("ok");
    });

    test("forgives a scan that finishes after the retry", async () => {
      const caller = await createCaller();
      const finishAbandonedScan = await startScan(caller, { scanId: "abandoned" });
      await caller.scan(retry);
      await finishAbandonedScan();
      expect(await getOutcome(caller.scan())).toBe("ok");
    });

    test("forgives nothing if the earlier scan never arrived", async () => {
      const caller = await createReturningCaller();
      expect((await caller.scan(retry)).scansLeft).toBe(0);
    });
  });

  test("is exact under parallel calls", async () => {
    const caller = await createReturningCaller();
    await caller.scan({ scanId: "lost" });
    const outcomes = await countParallelOutcomes(6, () => caller.scan({ replaces: "lost" }));
    expect(outcomes).toEqual({ ok: 1, "daily-limit": 5 });
  });
});

describe("the cap of 30", () => {
  test("is exact under parallel calls, for a subscriber too", async () => {
    const subscriber = await createSubscriber();
    expect(await countParallelOutcomes(50, subscriber.scan)).toEqual({ ok: 30, "abuse-cap": 20 });
    expect(mockAi.requests).toHaveLength(30);
  });

  test("counts failed scans", async () => {
    const caller = await createCaller();
    mockAi.respond = respondWithContent("");
    expect(await countParallelOutcomes(31, caller.scan)).toEqual({
      unreadable: 30,
      "abuse-cap": 1,
    });
  });

  test("resets at UTC midnight, whatever the caller's date", async () => {
    const subscriber = await createSubscriber();
    await countParallelOutcomes(30, subscriber.scan);
    subscriber.now = new Date("2026-06-10T23:59:59Z");
    expect(await getOutcome(subscriber.scan({ today: "2026-06-11" }))).toBe("abuse-cap");
    subscriber.now = new Date("2026-06-11T00:00:00Z");
    expect(await getOutcome(subscriber.scan())).toBe("ok");
  });
});

describe("the daily ceiling over all users", () => {
  // The budget is shared, so each test uses dates that no other test does.
  async function scanAsNewUser(today) {
    const caller = await createCaller();
    caller.now = new Date(`${today}T12:00:00Z`);
    return caller.scan({ today });
  }

  test("is exact under parallel calls", async () => {
    process.env.AI_DAILY_CALL_LIMIT = "5";
    const outcomes = await countParallelOutcomes(8, () => scanAsNewUser("2020-01-01"));
    expect(outcomes).toEqual({ ok: 5, busy: 3 });
    expect(mockAi.requests).toHaveLength(5);
  });

  test("resets on the next UTC date", async () => {
    process.env.AI_DAILY_CALL_LIMIT = "1";
    await scanAsNewUser("2020-02-01");
    expect(await getOutcome(scanAsNewUser("2020-02-02"))).toBe("ok");
  });
});
