import { noop } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { z } from 'zod';
import {
  buildCompletion,
  startMockHttpServer,
} from '../../test/mockHttpServer.ts';
import { WAIT_OPTIONS } from '../../test/scans.ts';
import { InferenceClient } from './inferenceClient.ts';

const VALID_COMPLETION = buildCompletion('{"count":3}');

async function startClient(
  handleRequest = () => VALID_COMPLETION,
  config = {},
) {
  const { url, requests } = await startMockHttpServer(handleRequest);
  const client = new InferenceClient({
    INFERENCE_URL: `${url}/v1`,
    INFERENCE_MODEL: 'vision',
    INFERENCE_CONCURRENCY: 1,
    ...config,
  });
  const generateObject = (overrides = {}) =>
    client.generateObject({
      schemaName: 'tally',
      schema: z.object({ count: z.int().min(0).max(9) }),
      systemPrompt: 'Count.',
      userPrompt: 'How many?',
      maxTokens: 50,
      temperature: 0,
      signal: new AbortController().signal,
      ...overrides,
    });
  return { generateObject, requests, url };
}

describe('request', () => {
  it('posts the model and the JSON schema to /v1/chat/completions', async () => {
    const { generateObject, requests } = await startClient();
    await generateObject();

    expect(requests[0]).toMatchObject({
      method: 'POST',
      path: '/v1/chat/completions',
    });
    expect(JSON.parse(requests[0].body)).toMatchObject({
      model: 'vision',
      max_tokens: 50,
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: 'tally',
          schema: {
            properties: { count: { type: 'integer', minimum: 0, maximum: 9 } },
          },
        },
      },
    });
  });

  it('sends the JPEG as a data URL', async () => {
    const { generateObject, requests } = await startClient();
    await generateObject({ jpeg: Buffer.from('jpeg') });

    expect(JSON.parse(requests[0].body).messages[1].content[0]).toEqual({
      type: 'image_url',
      image_url: { url: 'data:image/jpeg;base64,anBlZw==' },
    });
  });

  it.each([
    ['secret', 'Bearer secret'],
    [undefined, undefined],
  ])(
    'with the API key %s has the authorization %s',
    async (apiKey, expectedHeader) => {
      const { generateObject, requests } = await startClient(undefined, {
        INFERENCE_API_KEY: apiKey,
      });
      await generateObject();

      expect(requests[0].headers.authorization).toBe(expectedHeader);
    },
  );
});

describe('reply', () => {
  it('resolves to the generated object', async () => {
    const { generateObject } = await startClient();

    expect(await generateObject()).toEqual({ count: 3 });
  });

  it.each([
    [503, 'Loading model'],
    [400, 'the request exceeds the context size'],
    [400, 'Failed to load image'],
    [500, 'Failed to parse input'],
    [401, 'Invalid API Key'],
  ])('rejects for status %i: %s', async (status, message) => {
    const { generateObject } = await startClient(() => ({
      status,
      body: { error: { message } },
    }));

    await expect(generateObject()).rejects.toThrow(`status ${status}`);
  });

  it.each([
    [
      'tally was truncated, with maxTokens 50',
      buildCompletion('{"cou', 'length'),
    ],
    ['tally is not valid JSON', buildCompletion('There are three.')],
    ['tally is not valid JSON', buildCompletion(null)],
    [
      'tally does not match its schema at count',
      buildCompletion('{"count":10}'),
    ],
    ['completion does not match its schema at choices', { body: {} }],
  ])('rejects with "%s"', async (expectedMessage, response) => {
    const { generateObject } = await startClient(() => response);

    await expect(generateObject()).rejects.toMatchObject({
      name: 'InferenceError',
      message: expectedMessage,
    });
  });

  it('rejects when the connection fails', async () => {
    const { url } = await startClient();
    const { generateObject } = await startClient(undefined, {
      INFERENCE_URL: url.replace('http:', 'https:'),
    });

    await expect(generateObject()).rejects.toThrow(
      'connection to INFERENCE_URL failed',
    );
  });
});

describe('a request without a reply', () => {
  async function startBlockedRequest() {
    const handleRequest = vi
      .fn(() => VALID_COMPLETION)
      .mockReturnValueOnce(new Promise(noop));
    const client = await startClient(handleRequest);
    const controller = new AbortController();
    const rejection = client
      .generateObject({ signal: controller.signal })
      .catch(reason => reason);
    await vi.waitUntil(() => client.requests.length === 1, WAIT_OPTIONS);
    return { ...client, controller, rejection };
  }

  it('rejects with the abort reason', async () => {
    const { controller, rejection } = await startBlockedRequest();
    controller.abort();

    expect(await rejection).toBe(controller.signal.reason);
  });

  it('closes its connection when aborted', async () => {
    const { controller, requests } = await startBlockedRequest();
    controller.abort();

    await expect(requests[0].closed).resolves.toBeDefined();
  });

  it('keeps the next request queued until it is aborted', async () => {
    const { controller, generateObject } = await startBlockedRequest();
    const fetchSpy = vi.spyOn(globalThis, 'fetch');
    onTestFinished(() => fetchSpy.mockRestore());
    const queuedResult = generateObject();

    expect(fetchSpy).not.toHaveBeenCalled();
    controller.abort();
    expect(await queuedResult).toEqual({ count: 3 });
  });
});
