import { Ajv2020 } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { WebSocket as NodeWebSocket } from 'ws';

import { buildDelivery } from '@/dev/fake-api/fixtures/deliveries';
import { buildShift } from '@/dev/fake-api/fixtures/shifts';
import { startFakeApi } from '@/dev/fake-api/startFakeApi';
import { TEST_LOGINS } from '@/dev/testLogins';
import openApiDocument from '@/server/openapi.json';
import { CsvFile } from '@/server/src/http/csvFile';
import { createStubTimeSource } from '@/server/tests/support/stubs';

/** A Friday, when Europe/London is at UTC+0. The phone keeps the real time, as a wrong clock would. */
const START_TIME = '2026-11-06T12:43:00Z';

// Unlike a phone's WebSocket, that of `ws` throws errors that have no listener.
globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
};

const validator = addFormats(new Ajv2020({ strict: false })).addSchema(openApiDocument, 'api');

/** Returns the ways in which a successful reply of the fake differs from server/openapi.json. */
export function findContractViolations({ operationId, status, reply }) {
  if (status >= 400 || status === 204 || reply instanceof CsvFile) return [];
  const [path, method] = Object.entries(openApiDocument.paths).flatMap(
    ([candidatePath, pathItem]) =>
      Object.entries(pathItem).flatMap(([candidateMethod, operation]) =>
        operation.operationId === operationId ? [candidatePath, candidateMethod] : [],
      ),
  );
  const pointer = [
    'paths',
    path,
    method,
    'responses',
    String(status),
    'content',
    'application/json',
    'schema',
  ]
    .map((segment) => encodeURIComponent(segment.replaceAll('/', '~1')))
    .join('/');
  return validator.validate(`api#/${pointer}`, reply)
    ? []
    : [`${operationId}: ${validator.errorsText()}`];
}

/** Starts a fake API at START_TIME, with shortcuts to its members and stores. */
export async function startFakeBackend() {
  const timeSource = createStubTimeSource();
  timeSource.setTime(START_TIME);
  const fakeApi = await startFakeApi({ timeSource });
  const { members, stores, shifts, deliveries } = fakeApi.state;
  const findMember = (role) => members.find(({ email }) => email === TEST_LOGINS[role]);

  return {
    ...fakeApi,
    timeSource,
    owner: findMember('owner'),
    manager: findMember('manager'),
    employee: findMember('employee'),
    store: stores[0],
    otherStore: stores[1],
    getExchanges: (operationId) =>
      fakeApi.exchanges.filter((exchange) => exchange.operationId === operationId),
    /** Adds a shift, by default of the employee at High Street. */
    addShift(options) {
      const shift = buildShift({ member: findMember('employee'), store: stores[0], ...options });
      shifts.push(shift);
      return shift;
    },
    /** Adds a delivery, by default one that the employee has just submitted at High Street. */
    addDelivery(options?) {
      const delivery = buildDelivery({
        member: findMember('employee'),
        store: stores[0],
        submittedAt: START_TIME,
        number: deliveries.length + 1,
        ...options,
      });
      deliveries.push(delivery);
      return delivery;
    },
  };
}
