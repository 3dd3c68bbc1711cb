import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithProviders } from '@test/support/renderApp';

import { AppText } from './AppText';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

function SiblingSheets({ onConfirm }: { onConfirm: () => void }) {
  const [isFirstVisible, setIsFirstVisible] = useState(true);
  return (
    <>
      <ConfirmSheet
        isVisible={isFirstVisible}
        title="First"
        message="Continue?"
        confirmLabel="Yes"
        onClose={() => setIsFirstVisible(false)}
        onConfirm={onConfirm}
      />
      <Sheet isVisible title="Second" onClose={jest.fn()}>
        <AppText>Second content</AppText>
      </Sheet>
    </>
  );
}

it('presents a second sheet only after the first has closed', async () => {
  await renderWithProviders(<SiblingSheets onConfirm={jest.fn()} />);
  expect(screen.queryByText('Second content')).toBeNull();

  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  expect(await screen.findByText('Second content')).toBeOnTheScreen();
});

it('runs the confirmed action once', async () => {
  const onConfirm = jest.fn();
  await renderWithProviders(<SiblingSheets onConfirm={onConfirm} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Yes' }));

  await waitFor(() => expect(onConfirm).toHaveBeenCalledTimes(1));
});

function NestedSheets({ onHidden }: { onHidden: (title: string) => void }) {
  const [isHostVisible, setIsHostVisible] = useState(true);
  return (
    <Sheet isVisible={isHostVisible} title="Host" onClose={jest.fn()} onHidden={() => onHidden('Host')}>
      <Sheet isVisible title="Nested" onClose={jest.fn()} onHidden={() => onHidden('Nested')}>
        <Button label="Close host" onPress={() => setIsHostVisible(false)} />
      </Sheet>
    </Sheet>
  );
}

it('closes a nested sheet before its host', async () => {
  const hiddenTitles: string[] = [];
  await renderWithProviders(<NestedSheets onHidden={(title) => hiddenTitles.push(title)} />);

  await userEvent.press(await screen.findByRole('button', { name: 'Close host' }));

  await waitFor(() => expect(hiddenTitles).toEqual(['Nested', 'Host']));
});
