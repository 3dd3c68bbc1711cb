import { render, screen } from '@testing-library/react-native';

import { syntaxColors } from '@/constants/theme';

import { NativeCodeInput } from './NativeCodeInput';

it('colours the text inside the input', () => {
  render(<NativeCodeInput value="Get-Item $path" />);

  expect(screen.getByText('$path')).toHaveStyle({ color: syntaxColors.variable });
});
