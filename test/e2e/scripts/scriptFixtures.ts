import { test as baseTest } from '../support/fixtures';
import { ScriptsDriver } from './ScriptsDriver';

export { expect } from '../support/fixtures';

export const test = baseTest.extend<{ scripts: ScriptsDriver }>({
  scripts: ({ app }, provide) => provide(new ScriptsDriver(app)),
});
