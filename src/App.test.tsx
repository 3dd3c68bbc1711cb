import { render, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/support/createTestServices';

import { App } from './App';

it('does not load its stores again when it is mounted again', async () => {
  const services = createTestServices();
  const subscribe = jest.spyOn(services.network, 'subscribe');
  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Servers' });
  screen.unmount();

  render(<App services={services} />);
  await screen.findByRole('heading', { name: 'Servers' });

  expect(subscribe).toHaveBeenCalledTimes(1);
});
