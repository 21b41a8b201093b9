import { expect, it } from 'vitest';
import {
  buildCompletion,
  startMockHttpServer,
} from '../../test/mockHttpServer.ts';
import { buildRecognizedItem, TEST_JPEG } from '../../test/scans.ts';
import { InferenceClient } from '../inference/inferenceClient.ts';
import { createInferenceMealRecognizer } from './inferenceMealRecognizer.ts';

async function recognizeMeal(generatedItems, hint = '') {
  const { url, requests } = await startMockHttpServer(() =>
    buildCompletion(JSON.stringify({ items: generatedItems })),
  );
  const recognizer = createInferenceMealRecognizer(
    new InferenceClient({
      INFERENCE_URL: `${url}/v1`,
      INFERENCE_MODEL: 'vision',
      INFERENCE_CONCURRENCY: 1,
    }),
  );
  const items = await recognizer.recognizeMeal({
    jpeg: TEST_JPEG,
    hint,
    signal: new AbortController().signal,
  });
  return { items, requestBody: JSON.parse(requests[0].body) };
}

it('returns the generated items', async () => {
  const { items } = await recognizeMeal([buildRecognizedItem()]);

  expect(items).toEqual([buildRecognizedItem()]);
});

it('quotes the hint in the user message', async () => {
  const { requestBody } = await recognizeMeal([], 'fried in butter');

  expect(requestBody.messages[1].content[1].text).toContain(
    '"fried in butter"',
  );
});

it('declares every number as an integer', async () => {
  const { requestBody } = await recognizeMeal([]);
  const { properties } =
    requestBody.response_format.json_schema.schema.properties.items.items;

  expect(Object.values(properties).map(({ type }) => type)).toEqual([
    'string',
    'array',
    ...Array(6).fill('integer'),
  ]);
});

it.each([
  ['grams', 0],
  ['grams', 12.5],
  ['confidencePercent', 101],
  ['kcalPer100', 2000],
  ['fatPer100', -1],
])('rejects %s of %d', async (field, value) => {
  await expect(
    recognizeMeal([buildRecognizedItem({ [field]: value })]),
  ).rejects.toThrow(`items.0.${field}`);
});

it('constrains generated names with a pattern', async () => {
  const { requestBody } = await recognizeMeal([]);
  const { properties } =
    requestBody.response_format.json_schema.schema.properties.items.items;

  expect(properties.name).toEqual({
    type: 'string',
    pattern: expect.any(String),
  });
});

it.each(['Shepherd’s pie', 'Phở', 'Rice w/ beans'])(
  'accepts the name %s, which the pattern excludes',
  async name => {
    const { items } = await recognizeMeal([buildRecognizedItem({ name })]);

    expect(items[0].name).toBe(name);
  },
);

it.each([' ', 'White\0rice', 'a'.repeat(201)])(
  'rejects the name %j',
  async name => {
    await expect(
      recognizeMeal([buildRecognizedItem({ name })]),
    ).rejects.toThrow('items.0.name');
  },
);

it('capitalizes a name', async () => {
  const { items } = await recognizeMeal([
    buildRecognizedItem({ name: 'crème brûlée' }),
  ]);

  expect(items[0].name).toBe('Crème brûlée');
});
