export {expect} from '@playwright/test';
export * from './fixtures';
export * from './screen';
export * from './seed';
