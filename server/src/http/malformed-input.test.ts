import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createJpeg } from '../../testing/factories.js';
import { getOperation } from '../../testing/security/operations.js';
import { sendRequest, startRequest, useScenario } from '../../testing/security/scenario.js';
import { routes } from '../routes.js';

const scenario = useScenario({
  UPLOADS_PER_USER_HOURLY: '1000',
  LINK_REQUESTS_PER_USER_HOURLY: '1000',
});
const OPTIONS = { seed: 20270110, numRuns: 25, endOnFailure: true };
const jpeg = await createJpeg();

const malformedText = fc.oneof(
  fc.tuple(fc.string(), fc.string()).map(parts => parts.join('\0')),
  fc.constant('ก'.repeat(1500) + 'x'.repeat(70_000)),
);

const malformedJson = fc.oneof(
  fc.json().map(json => `{"a":${json}`),
  fc.integer({ min: 100, max: 30_000 }).map(depth => '['.repeat(depth) + ']'.repeat(depth)),
  fc
    .integer({ min: 100, max: 10_000 })
    .map(depth => `${'{"a":'.repeat(depth)}1${'}'.repeat(depth)}`),
  fc.constant(JSON.stringify({ padding: 'x'.repeat(70_000) })),
);

const brokenFile = fc.oneof(
  fc.integer({ min: 3, max: jpeg.length - 100 }).map(length => jpeg.subarray(0, length)),
  fc.uint8Array({ maxLength: 2000 }).map(bytes => Buffer.concat([jpeg.subarray(0, 20), bytes])),
  fc.constant(Buffer.alloc(0)),
);

/** Values that may or may not be valid for a given field. */
const arbitraryValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(2 ** 31, -(2 ** 31) - 1, 1e300, -1, 0.5, '', '%', '\\', "' OR 1=1", '\ud800'),
  fc.constantFrom('0000-01-01', '9999-12-31', '2027-02-30', '0000-01', '9999-12', '24:00'),
  fc
    .array(
      fc.oneof(
        fc.jsonValue({ maxDepth: 0 }),
        fc.uuid(),
        fc.constantFrom('\0', 1e30, '0000-01-01T00:00:00.000Z'),
      ),
      { maxLength: 3 },
    )
    .map(sortKey => Buffer.from(JSON.stringify(sortKey)).toString('base64url')),
);

function getValidCall(route) {
  const { allowedCallers, request } = getOperation(route, scenario.ids);
  return {
    callerName: allowedCallers.includes('owner') ? 'owner' : allowedCallers.at(-1),
    request,
  };
}

function listFields(route, request) {
  return ['params', 'query', 'body'].flatMap(part =>
    Object.keys({ ...route[part]?.shape, ...request[part] }).map(name => ({ part, name })),
  );
}

/** Sends the operation's valid request with one field replaced by each generated value. */
function checkFields(route, values, assertStatus) {
  const fields = [
    ...listFields(route, getValidCall(route).request),
    { part: 'query', name: 'unknown' },
  ];
  const property = fc.asyncProperty(
    fc.constantFrom(...fields),
    values,
    async ({ part, name }, value) => {
      const { callerName, request } = getValidCall(route);
      const isJson = part === 'body' && !route.upload;
      const fieldValue = isJson ? value : formatUrlValue(value);
      const response = await sendRequest(scenario, route, callerName, {
        ...request,
        [part]: { ...request[part], [name]: fieldValue },
      });
      assertStatus(response.status);
    },
  );
  return fc.assert(property, OPTIONS);
}

/** Stays within the URL length that Node accepts. */
function formatUrlValue(value) {
  return (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 1500).toWellFormed();
}

const expectClientError = status => expect(Math.floor(status / 100)).toBe(4);
const expectNoServerError = status => expect(status).toBeLessThan(500);

it.each(routes)('$operationId answers 4xx to NUL characters and oversized text', route =>
  checkFields(route, malformedText, expectClientError),
);

it.each(routes.filter(route => route.query || route.body))(
  '$operationId never answers 5xx to an arbitrary value',
  route => checkFields(route, arbitraryValue, expectNoServerError),
);

it.each(routes.filter(route => route.body || route.upload))(
  '$operationId answers 4xx to truncated, deep and oversized JSON',
  route =>
    fc.assert(
      fc.asyncProperty(malformedJson, async json => {
        const request = startRequest(scenario, route, getValidCall(route).callerName);
        expectClientError((await request.type('json').send(json)).status);
      }),
      { ...OPTIONS, numRuns: 10 },
    ),
);

it.each(routes.filter(route => route.upload))(
  '$operationId answers 4xx to a broken or oversized file',
  route => {
    const oversizedFile = fc.constant(Buffer.concat([jpeg], route.upload.maxBytes + 1));
    return fc.assert(
      fc.asyncProperty(
        fc.oneof({ arbitrary: brokenFile, weight: 6 }, oversizedFile),
        async file => {
          const { callerName, request } = getValidCall(route);
          expectClientError(
            (await sendRequest(scenario, route, callerName, { ...request, file })).status,
          );
        },
      ),
      OPTIONS,
    );
  },
);
