// Installs crypto.getRandomValues, so it must load before every other module.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createNativeDependencies } from './src/native/createNativeDependencies';

const dependencies = createNativeDependencies();

const Root = () => <App dependencies={dependencies} />;

AppRegistry.registerComponent(appName, () => Root);
