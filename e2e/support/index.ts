export { expect } from '@playwright/test';
export * from './audio';
export * from './background';
export * from './fixtures';
export * from './screenChecks';
export * from './steps';
export * from './matching';
