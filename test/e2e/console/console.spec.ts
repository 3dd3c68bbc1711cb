import { ConsoleDriver } from '@test/e2e/support/ConsoleDriver';
import { expect, test } from '@test/e2e/support/fixtures';

let consoleScreen: ConsoleDriver;

test.describe('with a fake session', () => {
  test.beforeEach(async ({ app }) => {
    consoleScreen = new ConsoleDriver(app);
    await app.open();
    await consoleScreen.connect('Print server');
  });

  test('sends with the Enter key', async () => {
    await consoleScreen.input.fill('Get-Date');

    await consoleScreen.input.press('Enter');

    await expect(consoleScreen.output.getByText('January 11')).toBeInViewport();
  });

  test('keeps the output and the draft after leaving the Console', async ({ app }) => {
    await consoleScreen.run('1..300');
    await consoleScreen.input.fill('Get-Ser');
    await app.pressButton('Back');

    await consoleScreen.open('Print server');

    await expect(consoleScreen.output.getByText('Line 300')).toBeInViewport();
    await expect(consoleScreen.input).toHaveValue('Get-Ser');
  });

  test('drags a wide table sideways', async ({ page }) => {
    await consoleScreen.run('Get-Process');
    const row = consoleScreen.output.getByText('spoolsv.exe');
    await row.hover({ position: { x: 300, y: 8 } });

    await page.mouse.down();
    await page.mouse.move(30, ((await row.boundingBox())?.y ?? 0) + 8, { steps: 10 });
    await page.mouse.up();

    const header = consoleScreen.output.getByText('ProcessName');
    await expect.poll(async () => (await header.boundingBox())?.x).toBeLessThan(-150);
  });

  test('wraps a wide table to the screen', async ({ app }) => {
    await consoleScreen.run('Get-Process');

    await app.pressButton('Wrap long lines');

    await expect(consoleScreen.output.getByText('sqlservr.exe')).toBeInViewport({ ratio: 1 });
  });

  test('stops following while the user reads older lines', async ({ app, page }) => {
    await consoleScreen.send('1..999999999');
    await consoleScreen.output.hover();
    await page.mouse.wheel(0, -300);
    await expect(page.getByRole('button', { name: 'Jump to latest' })).toBeVisible();
    const lineText = await consoleScreen.output.getByText(/^Line/).first().innerText();

    await app.pressButton('Stop');
    await consoleScreen.waitUntilIdle();

    await expect(consoleScreen.output.getByText(lineText, { exact: true })).toBeAttached();
  });

  test('scrolls back to the first line and jumps to the latest', async ({ app, page }) => {
    await consoleScreen.run('1..600');
    await consoleScreen.output.hover();
    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(consoleScreen.output.getByText('Line 1', { exact: true })).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 30_000 });

    await app.pressButton('Jump to latest');

    await expect(consoleScreen.output.getByText('Line 600')).toBeInViewport();
  });

  test('keeps the reading position when older rows are added above', async ({ page }) => {
    await consoleScreen.run('1..5000');
    await consoleScreen.output.hover();

    // Each step is 25 rows of 18 px.
    for (let lineNumber = 4965; lineNumber > 4700; lineNumber -= 25) {
      await page.mouse.wheel(0, -450);
      await expect(consoleScreen.output.getByText(`Line ${lineNumber}`)).toBeInViewport();
    }
  });

  test('ignores layout events that arrive after their rows were cleared', async ({ page }) => {
    // The browser build reports layouts from a timer, so pausing the clock holds them back.
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60_000);
    await consoleScreen.run('Get-Service');
    await consoleScreen.run('Clear-Host');

    await page.clock.runFor(1000);

    await expect(consoleScreen.output.getByText('Spooler')).toHaveCount(0);
  });

  test('finds a line far up in the output', async ({ app }) => {
    await consoleScreen.run('1..60000');

    await app.pressButton('Find in output');
    await app.fillField('Find', 'line 12345');

    await expect(consoleScreen.output.getByText('Line 12345').first()).toBeInViewport();
  });
});

test.describe('with real PowerShell', () => {
  test.beforeEach(async ({ app }) => {
    consoleScreen = new ConsoleDriver(app);
    await app.open();
    await consoleScreen.connect('This computer');
  });

  test('keeps variables after Stop', async ({ app }) => {
    await consoleScreen.run('$x = 7000');
    await consoleScreen.send('Start-Sleep 300');

    await app.pressButton('Stop');
    await consoleScreen.run('$x + 1');

    await expect(consoleScreen.output.getByRole('img', { name: 'Cancelled' })).toBeVisible();
    await expect(consoleScreen.output.getByText('7001')).toBeVisible();
  });

  test('answers a secure prompt without storing the answer', async ({ app }) => {
    await consoleScreen.send('"length $((Read-Host Code -AsSecureString).Length)"');

    await app.fillField('Code', 'hunter2');
    await app.pressButton('Continue');

    await expect(consoleScreen.output.getByText('length 7')).toBeVisible();
    expect(JSON.stringify(await app.readStorage('records'))).not.toContain('hunter2');
  });

  test('copies a wide table without added breaks', async ({ app, page }) => {
    await consoleScreen.run("[pscustomobject]@{ First = 'a' * 60; Second = 'b' * 60; Status = 'Ready' }");

    await app.pressButton('Copy output');

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(/a{60} b{60} Ready/);
  });
});
