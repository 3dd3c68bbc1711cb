import { screen } from '@testing-library/react-native';

import { DISKS_SCRIPT } from '@/services/overview/overviewScripts';
import { pressButton } from '@test/support/renderConsole';
import { renderQueryConsole } from '@test/support/renderQueryConsole';

const DISK = { Name: 'C:\\', Label: 'System', UsedPercent: 92, Free: 8 * 2 ** 30, Size: 100 * 2 ** 30 };

/** Every part but the disks fails. */
function answerQuery(script: string) {
  return Promise.resolve(
    script.includes(DISKS_SCRIPT) ? { count: 1, items: [DISK] } : { errorMessage: 'Access denied' },
  );
}

describe('OverviewScreen', () => {
  it('shows a part although the others fail', async () => {
    await renderQueryConsole(answerQuery);

    await pressButton('Overview');

    expect(await screen.findByText('8 GB free of 100 GB')).toBeOnTheScreen();
  });

  it('names a part that fails', async () => {
    await renderQueryConsole(answerQuery);

    await pressButton('Overview');

    expect(await screen.findByText('Memory could not be read')).toBeOnTheScreen();
  });

  it('waits for a running command and says so', async () => {
    const { startLongCommand, interrupt } = await renderQueryConsole(answerQuery);
    startLongCommand();
    await pressButton('Overview');
    await screen.findByText('The server is busy with a command');

    interrupt();

    expect(await screen.findByText('92% full')).toBeOnTheScreen();
  });

  it('is not offered where the session allows no queries', async () => {
    await renderQueryConsole(null);

    expect(screen.queryByRole('button', { name: 'Overview' })).toBeNull();
  });
});
