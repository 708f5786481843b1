// Must load before uuid: Hermes has no crypto.getRandomValues.
import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry, DevSettings, LogBox, NativeModules } from 'react-native';

import { name as appName } from '../app.json';
import { createDeviceServices } from '../src/native/device/deviceServices';
import { SandboxBilling } from '../test/fakes/sandboxBilling';
import { LIBRARY_WARNINGS } from '../test/support/libraryWarnings';
import { DevApp } from './tools/DevApp';

LogBox.ignoreLogs(LIBRARY_WARNINGS);

/** The development server runs on the computer that serves the bundle. */
function getServerUrl() {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${process.env.SERVER_PORT ?? 8000}`;
}

const props = {
  services: { ...createDeviceServices(getServerUrl()), billing: new SandboxBilling() },
  registerShortcut: openTools => DevSettings.addMenuItem('Holt developer tools', openTools),
};

AppRegistry.registerComponent(appName, () => () => createElement(DevApp, props));
