import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { FormScrollView, type FormScrollViewProps } from './FormScrollView';

/** The scrolling body of a Screen, with the screen padding and a gap between children. */
export function ScrollContent(props: FormScrollViewProps): ReactElement {
  return <FormScrollView {...props} contentContainerStyle={[styles.content, props.contentContainerStyle]} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
});
