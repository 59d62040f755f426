import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { name as appName } from '../../app.json';
import DevPanel from './panel/DevPanel';
import PhoneStatusBar from './PhoneStatusBar';
import { createStandIns } from './standIns/createStandIns';

const loadFonts = () =>
  Promise.all(Array.from(document.fonts, font => font.load()));

const mountPreview = async config => {
  const [{ dependencies, standIns }] = await Promise.all([
    createStandIns(config),
    loadFonts(),
  ]);

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('app'),
    initialProps: { dependencies },
  });
  createRoot(document.getElementById('status-bar')).render(
    <PhoneStatusBar connectivity={standIns.connectivity} />,
  );

  // Absent when phone.html is opened on its own, as the browser tests do.
  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(<DevPanel standIns={standIns} />);
  }
  window.standIns = standIns;
};

// Each tab would hold its own copy of the database and overwrite the other's
// commits, so the first tab holds a lock until it closes.
const acquireStorageLock = storageName =>
  new Promise(resolve => {
    document.body.classList.add('awaiting-lock');
    navigator.locks.request(storageName, () => {
      document.body.classList.remove('awaiting-lock');
      resolve();
      return new Promise(() => {});
    });
  });

const startPreview = async () => {
  const config = await (await fetch('/preview-config.json')).json();
  await acquireStorageLock(config.storageName);
  await mountPreview(config);
};

startPreview();
