import { pressControl, renderApp } from '../../test/renderApp';

it('leaves the color scheme to Android by default', async () => {
  const app = await renderApp();

  expect(app.setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

it('passes a chosen theme to Android', async () => {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Theme/);

  await pressControl('Dark');

  expect(app.setColorScheme).toHaveBeenLastCalledWith('dark');
});
