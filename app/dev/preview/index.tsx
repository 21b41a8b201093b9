import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { registerApp } from '../../src/registerApp';
import { saveSession } from '../../src/storage/storedSession';
import { Panel } from '../panel/Panel';
import { createPreviewDependencies } from './createPreviewDependencies';
import { createDemoSession } from './devServer';

async function startPreview(): Promise<void> {
  const dependencies = createPreviewDependencies();
  // Browser tests drive the stand-ins through this global.
  Object.assign(window, { standIns: dependencies });

  // In a wide window the app runs in a frame, and its parent holds the address and the panel.
  const page = window.parent;
  const account = new URLSearchParams(page.location.search).get('account');
  if (account) {
    await saveSession(
      dependencies.secureStorage,
      await createDemoSession(account),
    );
    page.history.replaceState(null, '', '/');
  }

  registerApp(dependencies);
  AppRegistry.runApplication(name, { rootTag: document.getElementById('app') });

  const panelElement = page.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(<Panel dependencies={dependencies} />);
  }
}

void startPreview();
