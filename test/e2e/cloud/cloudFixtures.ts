import { test as baseTest } from '../support/fixtures';
import { CloudDriver } from './CloudDriver';

export { expect } from '../support/fixtures';

export const test = baseTest.extend<{ cloud: CloudDriver }>({
  cloud: ({ app }, provide) => provide(new CloudDriver(app)),
});
