// Must load before uuid: Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/native/device/deviceServices';

// Babel inlines the value at build time, and the native release builds require it.
const services = createDeviceServices(process.env.HOLT_SERVER_URL);

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
