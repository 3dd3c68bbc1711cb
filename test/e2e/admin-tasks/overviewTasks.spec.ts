import { ConsoleDriver } from '../support/ConsoleDriver';
import { expect, test } from '../support/fixtures';
import { TapCounter } from './TapCounter';

test('shows how full the disks are in at most 3 taps', async ({ app, page }) => {
  const counter = new TapCounter();
  await app.open();

  await counter.tap(page.getByRole('button', { name: /^This computer/ }));
  await counter.tap(page.getByRole('button', { name: 'Overview' }));

  await expect(page.getByText(/^\d+% full$/).first()).toBeInViewport();
  expect(counter.tapCount).toBeLessThanOrEqual(3);
});

test('inserts Stop-Process for the process that uses most memory in at most 8 taps', async ({ app, page }) => {
  const counter = new TapCounter();
  await app.open();

  await counter.tap(page.getByRole('button', { name: /^This computer/ }));
  await counter.tap(page.getByRole('button', { name: 'Overview' }));
  await counter.tap(page.getByRole('button', { name: /^Memory/ }));
  await expect(page.getByRole('button', { name: 'Sort by WS, sorted descending' })).toBeVisible();
  const firstRow = page.getByRole('button', { name: /^ProcessName:/ }).first();
  const processId = /Id: (\d+)$/.exec((await firstRow.getAttribute('aria-label')) ?? '')?.[1];
  await counter.tap(firstRow);
  await counter.tap(page.getByRole('dialog').getByRole('button', { name: 'Stop' }));

  await expect(new ConsoleDriver(app).input).toHaveValue(`Stop-Process -Id ${processId}`);
  expect(counter.tapCount).toBeLessThanOrEqual(8);
});

test("shows the disks from the server's menu in at most 3 taps", async ({ app, page }) => {
  const counter = new TapCounter();
  await app.open();

  await counter.longPress(page.getByRole('button', { name: /^This computer/ }));
  await counter.tap(page.getByRole('button', { name: 'Overview' }));

  await expect(page.getByText(/^\d+% full$/).first()).toBeInViewport();
  expect(counter.tapCount).toBeLessThanOrEqual(3);
});
