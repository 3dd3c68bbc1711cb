import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';

it.each(['Servers', 'Scripts', 'Reference', 'More'])('opens the %s tab', async (name) => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
