import { describe, expect, it } from 'vitest';
import { MEDICATION_INPUT } from '../../testing/medication-factories.js';
import { getOperation, OPERATIONS } from '../../testing/security/operations.js';
import { sendRequest, useScenario } from '../../testing/security/scenario.js';
import { routes } from '../routes.js';

const scenario = useScenario();
const OUTSIDERS = [
  'anonymous',
  'unrelatedRelative',
  'formerRelative',
  'otherElder',
  'unassignedCarer',
  'carerAfterJob',
];
const PRIVATE_TEXT = new RegExp(`Malee Wongsa|42 Soi 9|Penicillin|${MEDICATION_INPUT.name}`);

/** A rule's refusal, such as a 409, counts as admitted: it reveals the record's state. */
function classifyResponse({ status, body }) {
  if ([401, 403, 404].includes(status)) return 'refused';
  return status >= 500 || body.code === 'invalid_input' ? `${status} ${body.message}` : 'admitted';
}

async function listOutcomes(route, overrides = {}) {
  const outcomes = {};
  for (const callerName of Object.keys(scenario.callers)) {
    const request = { ...getOperation(route, scenario.ids).request, ...overrides };
    outcomes[callerName] = classifyResponse(
      await sendRequest(scenario, route, callerName, request),
    );
  }
  return outcomes;
}

function buildExpectedOutcomes(allowedCallers) {
  const getOutcome = name => (allowedCallers.includes(name) ? 'admitted' : 'refused');
  return Object.fromEntries(Object.keys(scenario.callers).map(name => [name, getOutcome(name)]));
}

it('has a row for every operation', () => {
  expect(Object.keys(OPERATIONS).sort()).toEqual(routes.map(route => route.operationId).sort());
});

it.each(routes)('$operationId admits only the callers in its row', async route => {
  const { allowedCallers } = getOperation(route, scenario.ids);

  expect(await listOutcomes(route)).toEqual(buildExpectedOutcomes(allowedCallers));
});

it.each(OUTSIDERS)(
  "no read shows %s the elder's name, address or health data",
  async callerName => {
    const leakingOperationIds = [];
    const reads = routes.filter(
      route => route.method === 'get' || route.operationId === 'exportAccount',
    );
    for (const route of reads) {
      const { request } = getOperation(route, scenario.ids);
      const { text } = await sendRequest(scenario, route, callerName, request);
      if (PRIVATE_TEXT.test(text)) leakingOperationIds.push(route.operationId);
    }

    expect(leakingOperationIds).toEqual([]);
  },
);

describe('files', () => {
  const route = routes.find(({ operationId }) => operationId === 'getFile');

  it.each(['medicationPhotoId', 'appointmentCardId'])(
    '%s opens only for the family and the assigned carer',
    async idName => {
      const outcomes = await listOutcomes(route, { params: { fileId: scenario.ids[idName] } });

      expect(outcomes).toEqual(buildExpectedOutcomes(['owner', 'assignedCarer']));
    },
  );
});

it('a booking room admits only the family, the assigned carer and staff', async () => {
  const { server, callers, ids } = scenario;
  const outcomes = {};
  for (const [name, caller] of Object.entries(callers)) {
    const bookingId = name === 'carerAfterJob' ? ids.finishedBookingId : ids.bookingId;
    const socket = await server.connectSocket(caller).catch(() => undefined);
    const reply = await socket?.emitWithAck('booking:join', { bookingId });
    outcomes[name] = reply?.joined ? 'admitted' : 'refused';
  }

  expect(outcomes).toEqual(buildExpectedOutcomes(['owner', 'assignedCarer', 'staff']));
});
