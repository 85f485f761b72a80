import { renderApp } from "./renderApp";

export function renderSettings(options) {
  return renderApp({ url: "/settings", ...options });
}

export function createThumbnails() {
  return { put: jest.fn(), get: jest.fn(), deleteAll: jest.fn().mockResolvedValue() };
}
