import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, type ColorName } from '@/constants/theme';

import { AppText } from '../ui/AppText';
import { Panel } from '../ui/Panel';

interface FingerprintPanelProps {
  hostKey: { keyType: string; fingerprint: string };
  /** Precedes the key type, such as `Saved`. */
  label?: string;
  color?: ColorName;
}

export function FingerprintPanel({ hostKey, label, color = 'textMuted' }: FingerprintPanelProps): ReactElement {
  const [hashName, digest = ''] = hostKey.fingerprint.split(':');
  const halfLength = Math.floor(digest.length / 2);
  return (
    <Panel style={styles.panel}>
      <AppText variant="label" color={color}>
        {[label, hostKey.keyType.replace(/^ssh-|-sha2-.*$/g, ''), hashName].filter(Boolean).join(' · ')}
      </AppText>
      <AppText selectable variant="code">
        {`${digest.slice(0, halfLength)}\n${digest.slice(halfLength)}`}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.background },
});
