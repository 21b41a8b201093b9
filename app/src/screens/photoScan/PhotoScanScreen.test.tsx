import { act, screen } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../test/FakeServer';
import {
  buildPhotoScan,
  renderPhotoScan,
  SCAN_PATH,
} from '../../../test/photoScan';
import { advanceClock, pressControl } from '../../../test/renderApp';

const SLOW_MESSAGE = 'Still recognising… keep waiting or search instead';

async function takePhoto(options) {
  const app = await renderPhotoScan(options);
  await pressControl('Take photo');
  return app;
}

describe('a running scan', () => {
  const scan = buildPhotoScan({ state: 'recognising', items: [] });

  it('shows the slow message at 8 s and not before', async () => {
    await takePhoto({ scan });

    await advanceClock({ seconds: 7.9 });
    expect(screen.queryByText(SLOW_MESSAGE)).toBeNull();
    await advanceClock({ seconds: 0.1 });
    expect(screen.getByText(SLOW_MESSAGE)).toBeOnTheScreen();
  });

  it('times out at 25 s and not before', async () => {
    await takePhoto({ scan });

    await advanceClock({ seconds: 24.9 });
    expect(screen.queryByText('That took too long')).toBeNull();
    await advanceClock({ seconds: 0.4 });
    expect(screen.getByText('That took too long')).toBeOnTheScreen();
  });

  it('is canceled when it times out', async () => {
    const { server } = await takePhoto({ scan });
    await advanceClock({ seconds: 26 });

    expect(server.listRequests(`DELETE ${SCAN_PATH}`)).toHaveLength(1);
  });

  it('is canceled when the screen closes during the upload', async () => {
    let completeUpload;
    const upload = new Promise(resolve => (completeUpload = resolve));
    const { server } = await takePhoto({
      handlers: { 'POST /scans': () => upload },
    });
    await pressControl('Close');
    completeUpload({ id: scan.id });
    await advanceClock();

    expect(server.listRequests(`DELETE ${SCAN_PATH}`)).toHaveLength(1);
  });

  it('continues after a short loss of connection', async () => {
    const { connectivity } = await takePhoto();
    act(() => connectivity.setOnline(false));
    await advanceClock({ seconds: 3 });
    act(() => connectivity.setOnline(true));
    await advanceClock({ seconds: 1 });

    expect(screen.getByText('Check meal')).toBeOnTheScreen();
  });

  it('shows a result that arrived while the app was suspended', async () => {
    const { clock } = await takePhoto();
    act(() => clock.advanceBy(60_000));
    await advanceClock({ seconds: 1 });

    expect(screen.getByText('Check meal')).toBeOnTheScreen();
  });
});

it.each([
  ['No food found', 'ready'],
  ['That didn’t work', 'failed'],
])('shows "%s" for a %s scan without items', async (expectedTitle, state) => {
  await takePhoto({ scan: buildPhotoScan({ state, items: [] }) });
  await advanceClock({ seconds: 1 });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('opens the paywall for a 402', async () => {
  await takePhoto({
    handlers: {
      'POST /scans': () => buildErrorResponse(402, 'quota_exceeded'),
    },
  });

  expect(screen.getByText(/used today’s 3 free photo scans/)).toBeOnTheScreen();
});

it('needs a connection while offline', async () => {
  const { connectivity } = await renderPhotoScan();
  act(() => connectivity.setOnline(false));

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});

it('links to the system settings when the camera is denied', async () => {
  const { links, photoPicker } = await renderPhotoScan();
  photoPicker.isCameraAllowed = false;
  await pressControl('Take photo');
  await pressControl('Open Settings');

  expect(links.openedUrls).toEqual(['app-settings:']);
});
