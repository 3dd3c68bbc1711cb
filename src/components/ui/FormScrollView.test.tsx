import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, type MeasureLayoutOnSuccessCallback } from 'react-native';

import { FormScrollView } from './FormScrollView';

const { scrollTo } = ScrollView.prototype as { scrollTo: unknown };

/** Focuses a field that is 44 points high. */
function focusField(top: number) {
  const target = {
    measureLayout: (_content: unknown, onSuccess: MeasureLayoutOnSuccessCallback) => onSuccess(0, top, 300, 44),
  };
  fireEvent(screen.getByTestId('form'), 'focus', { target, stopPropagation: jest.fn() });
  return target;
}

function resizeViewport(height: number) {
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  render(<FormScrollView testID="form" />);
});

it('scrolls to a focused field that the keyboard would cover', () => {
  focusField(500);

  resizeViewport(300);

  expect(scrollTo).toHaveBeenCalledWith({ y: 268, animated: false });
});

it('does not scroll when the focused field stays in view', () => {
  fireEvent.scroll(screen.getByTestId('form'), { nativeEvent: { contentOffset: { y: 400 } } });
  focusField(500);

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});

it('does not scroll to a field that has lost the focus', () => {
  fireEvent(screen.getByTestId('form'), 'blur', { target: focusField(500) });

  resizeViewport(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
