import { once } from "node:events";

import express, { json } from "express";

import { createCompletion } from "@/dev/servers/completion";

export const APPLES = {
  name: "Apples",
  category: "produce",
  quantity: "4",
  daysLeft: 9,
  estValue: 2.5,
};

export function respondWithContent(content, finishReason?) {
  return (response) => response.json(createCompletion({ content }, finishReason));
}

export function respondWithItems(items) {
  return respondWithContent(JSON.stringify({ items }));
}

/**
 * Runs a scriptable AI service over HTTP for the current test file, and points the AI settings of
 * this process at it. Before each test it is reset to answer with one item.
 */
export function setUpMockAi() {
  const originalEnvironment = process.env;
  const mockAi = {
    requests: [],
    respond: respondWithItems([APPLES]),
    /** Holds the next response. Resolves, on the request, with a function that sends it. */
    holdNextResponse() {
      const { respond } = mockAi;
      return new Promise<() => void>((resolve) => {
        mockAi.respond = (response) => {
          mockAi.respond = respond;
          resolve(() => respond(response));
        };
      });
    },
  };
  let server;

  beforeAll(async () => {
    server = express()
      .post("/v1/chat/completions", json({ limit: "4mb" }), ({ headers, body }, response) => {
        mockAi.requests.push({ headers, body });
        mockAi.respond(response);
      })
      .listen(0, "127.0.0.1");
    await once(server, "listening");
  });

  beforeEach(() => {
    mockAi.requests = [];
    mockAi.respond = respondWithItems([APPLES]);
    process.env = {
      ...originalEnvironment,
      AI_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
      AI_MODEL: "test-model",
      AI_API_KEY: "test-key",
    };
  });

  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  return mockAi;
}
