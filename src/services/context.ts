import { createContext, useContext } from 'react';

import type { ConsoleServices, PhoneServices, Services } from './types';

export const ServicesContext = createContext<Services | null>(null);
export const PhoneServicesContext = createContext<PhoneServices | null>(null);
export const ConsoleServicesContext = createContext<ConsoleServices | null>(null);

/** Returns the capabilities that exist in both the phone app and the staff console. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider.');
  }
  return services;
}

export function usePhoneServices(): PhoneServices {
  const services = useContext(PhoneServicesContext);
  if (!services) {
    throw new Error('usePhoneServices requires a PhoneServicesContext provider.');
  }
  return services;
}

export function useConsoleServices(): ConsoleServices {
  const services = useContext(ConsoleServicesContext);
  if (!services) {
    throw new Error('useConsoleServices requires a ConsoleServicesContext provider.');
  }
  return services;
}
