import { errorReplySchema, replySchema } from '@field-notices/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTestApi, type TestApi } from '../support/createTestApi';

let api: TestApi;
beforeAll(async () => {
  api = await createTestApi();
});
afterAll(() => api.close());

test.each(['GET', 'HEAD'] as const)('%s /health answers 204 to anyone', async (method) => {
  expect((await api.callAsNobody(method, '/health')).statusCode).toBe(204);
});

test.each([
  ['/nowhere', 404, 'notFound'],
  ['/infringements/%E0%A4%A', 400, 'invalid'],
])('%s is refused in our own error shape', async (url, status, code) => {
  const reply = await api.callAsNobody('GET', url);
  expect([reply.statusCode, errorReplySchema.parse(reply.json()).code]).toEqual([status, code]);
});

test('sign-out revokes the session', async () => {
  const ranger = await api.signIn();
  replySchema.parse((await ranger.call('POST', '/auth/sign-out')).json());
  expect((await ranger.call('POST', '/auth/sign-out')).statusCode).toBe(401);
});

test('the OpenAPI document says which routes need a session', async () => {
  const { paths } = (await api.callAsNobody('GET', '/openapi.json')).json();
  expect(paths['/auth/session'].post.security).toEqual([]);
  expect(paths['/auth/sign-out'].post.security).toEqual([{ session: [] }]);
});
