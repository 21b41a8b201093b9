import { buildCustomFood, buildFood } from '@sorrel/domain/test';
import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/FakeServer';
import {
  advanceClock,
  fillField,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

const BARCODE = '4006381333931';
const LOOKUP_ROUTE = `GET /foods/barcode/0${BARCODE}`;
const product = buildFood({
  id: 'p1',
  source: 'product',
  name: 'Muesli',
  barcode: BARCODE,
});

async function openScanner(
  options = { handlers: { [LOOKUP_ROUTE]: () => product } },
) {
  const app = await renderApp(options);
  await pressControl('Log food');
  await pressControl('Barcode');
  return app;
}

async function scanCode(app, value = BARCODE) {
  act(() => app.barcodeScanner.scanCode(value, 'ean-13'));
  await advanceClock();
}

it('looks a code up once however many frames contain it', async () => {
  const app = await openScanner();

  await scanCode(app);
  await scanCode(app);

  expect(app.server.listRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

it('rejects a wrong check digit', async () => {
  const app = await openScanner();

  await scanCode(app, '4006381333932');

  expect(screen.getByText('This is not a product barcode')).toBeOnTheScreen();
});

it('opens the product of a typed number', async () => {
  await openScanner();
  await pressControl('Type the number');

  await fillField('The digits under the stripes', '4 006381 333931');
  await pressControl('Look it up');

  expect(
    await screen.findByRole('heading', { name: 'Muesli' }),
  ).toBeOnTheScreen();
});

it('opens a cached product while offline', async () => {
  const app = await openScanner({
    beforeRender: ({ storage }) => storage.foods.storeFoods([product]),
  });
  act(() => app.connectivity.setOnline(false));

  await scanCode(app);

  expect(screen.getByRole('heading', { name: 'Muesli' })).toBeOnTheScreen();
});

it("prefers the user's own food for a barcode", async () => {
  const app = await openScanner({
    records: [
      {
        type: 'custom_food',
        id: 'c1',
        data: buildCustomFood({ barcode: BARCODE }),
      },
    ],
    beforeRender: ({ storage }) => storage.foods.storeFoods([product]),
  });

  await scanCode(app);

  expect(screen.getByRole('heading', { name: 'Granola' })).toBeOnTheScreen();
});

it('creates a custom food with the code of an unknown product', async () => {
  const app = await openScanner({
    handlers: {
      [LOOKUP_ROUTE]: () => buildErrorResponse(404, 'food_not_found'),
    },
  });
  await scanCode(app);

  await pressControl('Create this food');
  await fillField('Name', 'Muesli');
  await fillField('Energy', '380');
  await pressControl('Save');

  expect(app.storage.records.listRecords('custom_food')).toMatchObject([
    { barcode: `0${BARCODE}` },
  ]);
});

it('turns the camera off when the screen loses focus', async () => {
  const app = await openScanner();
  await scanCode(app);

  await pressControl('Correct this food');

  expect(app.barcodeScanner.camera.isActive).toBe(false);
});

it('turns the torch on', async () => {
  const app = await openScanner();

  await pressControl('Turn the torch on');

  expect(app.barcodeScanner.camera.isTorchOn).toBe(true);
});

it('starts the camera once it is allowed in the system settings', async () => {
  const app = await openScanner({
    beforeRender: ({ barcodeScanner }) => barcodeScanner.setPermission(false),
  });
  await pressControl('Open Settings');

  app.barcodeScanner.setPermission(true);
  await app.resumeApp();

  expect(app.barcodeScanner.camera.isActive).toBe(true);
});
