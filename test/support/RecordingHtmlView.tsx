import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { HtmlViewProps } from '@/services/HtmlView';

/** Draws nothing, and exposes its props to `getHtmlViewProps`. */
export function RecordingHtmlView(props: HtmlViewProps) {
  return <View testID="html-view" {...props} />;
}

export async function getHtmlViewProps() {
  return (await screen.findByTestId('html-view')).props as HtmlViewProps;
}
