import { screen } from '@testing-library/react-native';

import { saveServer } from '@test/support/createSessionFixture';
import { renderWithProviders } from '@test/support/renderApp';

import { ServerPickerSheet } from './ServerPickerSheet';

it('lists connected servers first, then the most recently used', async () => {
  await renderWithProviders(<ServerPickerSheet isVisible title="Run on" onClose={jest.fn()} onSelect={jest.fn()} />, {
    async prepareStores(stores) {
      await saveServer(stores, { name: 'Server unused' });
      await saveServer(stores, { name: 'Server recent', lastConnectedAt: '2099-01-01T00:00:00.000Z' });
      await stores.sessions.getState().connect((await saveServer(stores, { name: 'Server open' })).id);
    },
  });

  const names = (await screen.findAllByText(/^Server /)).map((text) => text.children[0]);
  expect(names).toEqual(['Server open', 'Server recent', 'Server unused']);
});
