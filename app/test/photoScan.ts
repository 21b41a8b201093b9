import { buildScanItem, TEST_INSTANT } from '@sorrel/domain/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from './renderApp';

const SCAN_ID = '3f2b8c1e-6a4d-4e5f-8a9b-1c2d3e4f5a6b';
export const SCAN_PATH = `/scans/${SCAN_ID}`;

export function buildPhotoScan(overrides = {}) {
  return {
    id: SCAN_ID,
    state: 'ready',
    items: [buildScanItem()],
    startedAt: TEST_INSTANT,
    finishedAt: null,
    ...overrides,
  };
}

/** Renders the app and opens Photo scan. Every poll is answered with `scan`. */
export async function renderPhotoScan({
  scan = buildPhotoScan(),
  handlers,
  ...options
} = {}) {
  const app = await renderApp({
    ...options,
    handlers: {
      'POST /scans': () => ({ id: SCAN_ID }),
      [`GET ${SCAN_PATH}`]: () => scan,
      [`DELETE ${SCAN_PATH}`]: () => null,
      [`POST ${SCAN_PATH}/confirmation`]: () => null,
      ...handlers,
    },
  });
  fireEvent(
    screen.getAllByRole('button', { name: 'Log food' }).at(-1),
    'longPress',
  );
  await pressControl('Photo');
  return app;
}
