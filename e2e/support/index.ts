export { expect } from '@playwright/test';

export * from './api';
export * from './auth';
export * from './booking';
export * from './care';
export * from './device';
export * from './family';
export * from './fixtures';
export * from './payment';
export * from './requests';
