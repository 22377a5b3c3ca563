import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

/** Answers every axios request. Its handlers and history are reset before each test. */
export const mockApi = new AxiosMockAdapter(axios);

beforeEach(() => mockApi.reset());

export function toPage(items, extraFields = {}) {
  return { items, nextCursor: null, ...extraFields };
}

export function listSentBodies(method, url) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => JSON.parse(request.data));
}
