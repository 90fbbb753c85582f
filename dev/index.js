// The development entry point: device services on a phone, stand-ins in a browser.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';

function createServices() {
  if (Platform.OS !== 'web') return require('../src/services/deviceServices').createDeviceServices();
  require('./browserPolyfills');
  return require('./browserServices').createBrowserServices();
}

const services = createServices();

registerRootComponent(() => <App services={services} />);
