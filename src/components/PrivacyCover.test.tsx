import { act, screen } from '@testing-library/react-native';

import { createTestServices } from '@test/support/createTestServices';
import { renderApp } from '@test/support/renderApp';

import { AppText } from './ui/AppText';

const PAGE_TEXT = 'Gateway output';
const COVER_TITLE = 'Poshdeck is locked';

async function lockWithGatewayPageShown() {
  const services = createTestServices();
  const { pages } = services.gateway;
  Object.assign(services.gateway, { WebView: () => <AppText>{PAGE_TEXT}</AppText> });
  const listener = { onNavigation: jest.fn(), onHttpError: jest.fn(), onMessage: jest.fn(), onFailure: jest.fn() };
  pages.openPage({ serverId: 'gateway', url: 'https://gateway.test/pswa/', listener });
  pages.updatePage(1, { frame: { left: 0, top: 0, width: 100, height: 100 } });
  const { stores } = await renderApp({ services });
  await act(() => stores.appLock.getState().setLockEnabled(true));
  screen.getByText(PAGE_TEXT);
  act(() => stores.appLock.getState().setActivity('background'));
}

it('is drawn above a gateway page', async () => {
  await lockWithGatewayPageShown();

  const elements = screen.getAllByText(new RegExp(`${PAGE_TEXT}|${COVER_TITLE}`), { includeHiddenElements: true });

  expect(elements.at(-1)).toHaveTextContent(COVER_TITLE);
});

it('hides a gateway page from screen readers', async () => {
  await lockWithGatewayPageShown();

  expect(screen.queryByText(PAGE_TEXT)).toBeNull();
});
