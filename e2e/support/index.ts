export { expect } from '@playwright/test';

export * from './api';
export * from './auth';
export * from './device';
export * from './fixtures';
export * from './payment';
