import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from '../../App';
import { name as appName } from '../../app.json';
import { createNativeDependencies } from '../../src/native/createNativeDependencies';
import { createFakeNfcReader } from '../fakeNfcReader';
import TagPanel from './TagPanel';

const nfcReader = createFakeNfcReader();
const dependencies = { ...createNativeDependencies(), nfcReader };

const SimulatorRoot = () => (
  <>
    <App dependencies={dependencies} />
    <TagPanel nfcReader={nfcReader} />
  </>
);

AppRegistry.registerComponent(appName, () => SimulatorRoot);
