import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { ConsoleApp } from './src/root/ConsoleApp';
import { browserServices } from './src/services/browser';

registerRootComponent(() =>
  createElement(ConsoleApp, { apiUrl: window.location.origin, services: browserServices }),
);
