import { act, screen } from '@testing-library/react-native';

import { createServer } from '@test/support/createServer';
import { renderWithProviders } from '@test/support/renderApp';
import { pressButton } from '@test/support/renderConsole';

import { PromptHost } from './PromptHost';

it('shows the prompts of several servers in turn, each with its name', async () => {
  const { stores } = await renderWithProviders(<PromptHost />);
  act(() => {
    for (const name of ['DC-01', 'DC-02']) void stores.prompts.getState().requestSecret(createServer({ name }));
  });
  await screen.findByText('Sign in to DC-01');
  expect(screen.queryByText('Sign in to DC-02')).toBeNull();

  await pressButton('Cancel');

  expect(await screen.findByText('Sign in to DC-02')).toBeOnTheScreen();
});
