import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { PhoneApp } from './src/root/PhoneApp';
import { createExpoServices } from './src/services/expo';

// app.config.ts validates the address when the app is built.
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl;
const services = createExpoServices(apiUrl);

registerRootComponent(() => createElement(PhoneApp, { apiUrl, services }));
