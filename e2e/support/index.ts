export * from './driver';
export * from './fixtures';
export * from './orders';
export * from './screen';
export * from './seed';
export {expect} from '@playwright/test';
