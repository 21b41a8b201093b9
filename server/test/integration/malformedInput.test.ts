import { RECORD_SCHEMAS } from '@sorrel/domain';
import { chunk } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';
import { RECORD_EXAMPLES } from '../recordExamples.ts';
import { startTestServer } from '../testServer.ts';
import {
  buildExample,
  createOwner,
  listRoutes,
  nameRoutes,
  sendRequest,
} from './apiExamples.ts';
import {
  listMalformedBodies,
  listMalformedParameters,
  MALFORMED_TEXTS,
} from './malformedValues.ts';

vi.setConfig({ testTimeout: 120_000 });

const server = await startTestServer();
const routes = (await listRoutes(server)).filter(
  route => route.contentType || route.parameters.length > 0,
);

function listBodyVariants({ contentType }, body) {
  if (contentType === 'multipart/form-data') {
    return Object.keys(body).flatMap(field =>
      MALFORMED_TEXTS.map(text => ({ ...body, [field]: text })),
    );
  }
  return contentType ? [undefined, ...listMalformedBodies(body)] : [];
}

function listMalformedRequests(route, { parameters, body }) {
  return [
    ...listBodyVariants(route, body).map(variant => ({
      parameters,
      body: variant,
    })),
    ...Object.keys(parameters).flatMap(name =>
      listMalformedParameters(name).map(value => ({
        parameters: { ...parameters, [name]: value },
        body,
      })),
    ),
  ];
}

function resetHourlyLimits() {
  return server.database.query('DELETE FROM rate_limits');
}

beforeEach(resetHourlyLimits);

it.each(nameRoutes(routes))(
  'answers malformed input to %s without a server error',
  async (_name, route) => {
    const owner = await createOwner(server);

    for (const request of listMalformedRequests(
      route,
      await buildExample(server, route, owner),
    )) {
      await resetHourlyLimits();
      const { status } = await sendRequest(server, route, owner.token, request);
      expect
        .soft(status, JSON.stringify(request).slice(0, 500))
        .toBeLessThan(500);
    }
  },
);

// Otherwise the malformed variants, and the access tests, would be refused for another reason.
it.each(nameRoutes(routes))(
  'accepts the unchanged example for %s',
  async (_name, route) => {
    const owner = await createOwner(server);

    const { status, text } = await sendRequest(
      server,
      route,
      owner.token,
      await buildExample(server, route, owner),
    );

    expect(status, text).toBeLessThan(300);
  },
);

it.each(Object.keys(RECORD_SCHEMAS))(
  'syncs malformed %s records without a server error',
  async type => {
    const user = await server.createUser();
    const { id, data } = RECORD_EXAMPLES[type];
    // Distinct ids make the server store every variant that passes validation.
    const changes = listMalformedBodies(data).map(
      (json, index) =>
        `{"type":"${type}","id":"${id ?? index}","updatedAt":${index + 1},"data":${json}}`,
    );

    for (const batch of chunk(changes, id ? 20 : 200)) {
      await user.api
        .post('/sync')
        .type('json')
        .send(`{"cursor":0,"changes":[${batch.join()}]}`)
        .expect(200);
    }

    expect((await user.api.get('/me/export')).status).toBe(200);
  },
);

it.each(['email', 'code', 'keyword'])(
  'answers a malformed %s on the deletion page without a server error',
  async field => {
    for (const value of listMalformedParameters(field)) {
      const fields = {
        email: 'alex%40example.test',
        code: '123456',
        keyword: 'DELETE',
        [field]: value,
      };
      const form = Object.entries(fields)
        .map(entry => entry.join('='))
        .join('&');

      expect
        .soft(
          (await server.api.post('/delete-account').send(form)).status,
          value,
        )
        .toBeLessThan(500);
    }
  },
);
