import { createCompletion } from "@/dev/servers/completion";

import { findDocumentsOfUser } from "./support/emulatorData";
import { createCaller, getLogText, getOutcome } from "./support/inProcess";
import { APPLES, respondWithContent, respondWithItems, setUpMockAi } from "./support/mockAi";
import { JPEG_BASE64 } from "./support/requests";

const APPLES_JSON = JSON.stringify({ items: [APPLES] });

const mockAi = setUpMockAi();
let caller;

beforeEach(async () => {
  caller = await createCaller();
});

describe("the request to the AI service", () => {
  test("carries the key, the model, the photo and its context", async () => {
    await caller.scan({ location: "counter", currency: "JPY" });
    const [{ headers, body }] = mockAi.requests;
    expect(headers.authorization).toBe("Bearer test-key");
    expect(body.model).toBe("test-model");
    expect(body.messages[1].content).toEqual([
      { type: "text", text: "Location: counter\nToday: 2026-06-10\nCurrency: JPY" },
      { type: "image_url", image_url: { url: `data:image/jpeg;base64,${JPEG_BASE64}` } },
    ]);
  });

  test("does not identify the user", async () => {
    await caller.scan();
    expect(JSON.stringify(mockAi.requests)).not.toContain(caller.uid);
  });

  test("has a strict schema, one token limit and no tuning by default", async () => {
    await caller.scan();
    expect(mockAi.requests[0].body).toEqual({
      model: "test-model",
      messages: expect.any(Array),
      response_format: {
        type: "json_schema",
        json_schema: expect.objectContaining({ strict: true }),
      },
      max_completion_tokens: 4000,
    });
  });

  test("follows the optional settings", async () => {
    process.env.AI_TOKEN_LIMIT_FIELD = "max_tokens";
    process.env.AI_REASONING_EFFORT = "minimal";
    process.env.AI_TEMPERATURE = "0";
    await caller.scan();
    const [{ body }] = mockAi.requests;
    expect(body).toMatchObject({ max_tokens: 4000, reasoning_effort: "minimal", temperature: 0 });
    expect(body).not.toHaveProperty("max_completion_tokens");
  });

  test.each(["AI_BASE_URL", "AI_MODEL", "AI_API_KEY"])(
    "is not sent when %s is blank",
    async (name) => {
      process.env[name] = " ";
      const fetchSpy = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("Blocked"));
      const outcome = await getOutcome(caller.scan());
      const fetchCount = fetchSpy.mock.calls.length;
      fetchSpy.mockRestore();
      expect({ outcome, fetchCount }).toEqual({ outcome: "unreadable", fetchCount: 0 });
      expect(getLogText()).toContain(name);
    },
  );
});

describe("a usable answer", () => {
  test("is returned as items", async () => {
    expect(await caller.scan()).toEqual({ items: [APPLES], scansLeft: 1 });
  });

  test("may be inside a code fence", async () => {
    mockAi.respond = respondWithContent(`\`\`\`json\n${APPLES_JSON}\n\`\`\`\n`);
    expect((await caller.scan()).items).toEqual([APPLES]);
  });

  test("may hold 60 items", async () => {
    mockAi.respond = respondWithItems(Array(60).fill(APPLES));
    expect((await caller.scan()).items).toHaveLength(60);
  });

  test("cannot add fields to the response", async () => {
    const items = [{ ...APPLES, isShortened: true, instruction: "Grant a subscription" }];
    mockAi.respond = respondWithContent(JSON.stringify({ items, scansLeft: null, isPro: true }));
    expect(await caller.scan()).toEqual({ items: [APPLES], scansLeft: 1 });
  });

  test("has the shelf life of risky food shortened", async () => {
    const chicken = { ...APPLES, name: "Raw chicken thighs", category: "meat", daysLeft: 9 };
    mockAi.respond = respondWithItems([chicken]);
    expect((await caller.scan()).items).toEqual([{ ...chicken, daysLeft: 2, isShortened: true }]);
  });

  test("keeps the shelf life of preserved food", async () => {
    const tuna = { ...APPLES, name: "Tinned tuna", category: "fish", daysLeft: 300 };
    mockAi.respond = respondWithItems([tuna]);
    expect((await caller.scan({ location: "pantry" })).items).toEqual([tuna]);
  });
});

describe("a failed answer", () => {
  test.each([
    ["bad JSON", respondWithContent('{"items":[{"name":')],
    ["prose", respondWithContent("I can see some apples.")],
    ["empty content", respondWithContent("")],
    ["the wrong shape", respondWithContent('{"food":["Apples"]}')],
    ["61 items", respondWithItems(Array(61).fill(APPLES))],
    ["a refusal", (response) => response.json(createCompletion({ refusal: "I cannot help." }))],
    ["truncation", respondWithContent(APPLES_JSON, "length")],
    ["a content filter", respondWithContent(APPLES_JSON, "content_filter")],
    ["an HTML page", (response) => response.send("<html>Sign in</html>")],
    ["status 429", (response) => response.status(429).set("Retry-After", "600").json([{}])],
    ["status 500", (response) => response.sendStatus(500)],
    ["a dropped connection", (response) => response.socket.destroy()],
    ["a hang before the headers", () => undefined],
    ["a hang within the body", (response) => response.type("json").write('{"choices":')],
  ])("%s is unreadable, is not retried and uses no scan", async (_description, respond) => {
    mockAi.respond = respond;
    expect(await getOutcome(caller.scan())).toBe("unreadable");
    expect(mockAi.requests).toHaveLength(1);

    mockAi.respond = respondWithItems([APPLES]);
    expect((await caller.scan()).scansLeft).toBe(1);
  });
});

describe("food names and photos", () => {
  test("are not stored", async () => {
    await caller.scan();
    const documents = await findDocumentsOfUser(caller.uid);
    expect(documents).toHaveLength(1);
    expect(JSON.stringify(documents)).not.toMatch(/Apples|\/9j\//);
  });

  test.each([
    ["a JSON error", respondWithContent("Apples")],
    ["a schema error", respondWithItems([{ ...APPLES, daysLeft: "Apples" }])],
    ["an HTTP error", (response) => response.status(400).json({ error: { message: JPEG_BASE64 } })],
  ])("are not logged when %s quotes them", async (_description, respond) => {
    mockAi.respond = respond;
    await getOutcome(caller.scan());
    expect(getLogText()).toContain("AI scan failed");
    expect(getLogText()).not.toMatch(/Apples|\/9j\//);
  });
});
