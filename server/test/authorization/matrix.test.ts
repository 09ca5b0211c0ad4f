import type {LightMyRequestResponse} from 'fastify';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import openApiDocument from '../../openapi.json';
import {buildTestApp} from '../support';
import {MATRIX, TRACKING_ROWS} from './matrix';
import {BRANCH_MARKER, BUSINESS_MARKER, createScenario} from './scenario';

const app = await buildTestApp({mailer: {sendMail: async () => {}}});
afterAll(() => app.close());

function getOutcome(route: string, response: LightMyRequestResponse) {
  const isPushResult =
    route === 'POST /sync/push' && response.statusCode === 200;
  return (
    (isPushResult && response.json().results[0].errorCode) ||
    response.statusCode
  );
}

it('has a row for every route in openapi.json', () => {
  const routes = Object.entries(openApiDocument.paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
  );

  expect(Object.keys(MATRIX).sort()).toEqual(routes.sort());
});

describe.each(Object.entries(MATRIX))('%s', (route, {send, outcomes}) => {
  const responses = new Map<string, LightMyRequestResponse>();
  const getBody = (callerName: string) => responses.get(callerName)?.body ?? '';

  beforeAll(async () => {
    const scenario = await createScenario(app);
    for (const [callerName, caller] of Object.entries(scenario.callers)) {
      responses.set(callerName, await send(caller, scenario));
    }
  });

  it('admits and refuses the expected callers', () => {
    expect(
      [...responses.values()].map(response => getOutcome(route, response)),
    ).toEqual(outcomes);
  });

  if (!(route in TRACKING_ROWS)) {
    it("shows another business's owner none of the records", () => {
      expect(getBody('otherOwner')).not.toMatch(
        new RegExp(`${BUSINESS_MARKER}|${BRANCH_MARKER}`),
      );
    });

    it("shows another branch's employee none of the orders", () => {
      expect(getBody('otherBranchEmployee')).not.toContain(BRANCH_MARKER);
    });
  }
});
