import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type BannerTone = 'info' | 'busy' | 'success' | 'warning' | 'error';

interface StatusBannerProps {
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  actions?: { label: string; onPress: () => void; isDisabled?: boolean }[];
  children?: ReactNode;
}

const TONES: Record<BannerTone, { color: ColorName; icon: IconName }> = {
  info: { color: 'accent', icon: 'information' },
  busy: { color: 'accent', icon: 'progress-clock' },
  success: { color: 'success', icon: 'check-circle' },
  warning: { color: 'warning', icon: 'alert' },
  error: { color: 'error', icon: 'alert-circle' },
};

export function StatusBanner({ tone, title, message, icon, actions = [], children }: StatusBannerProps): ReactElement {
  const { color, icon: toneIcon } = TONES[tone];
  const isShortWindow = useIsShortWindow();
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { borderLeftColor: colors[color] }]}
    >
      <View style={styles.summary}>
        {tone === 'busy' ? (
          <ActivityIndicator aria-hidden size="small" color={colors.accent} />
        ) : (
          <Icon name={icon ?? toneIcon} color={color} />
        )}
        <View style={styles.lines}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          )}
          {children}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={[styles.actions, message !== undefined && !isShortWindow && styles.actionsBelow]}>
          {actions.map((action) => (
            <Button key={action.label} variant="plain" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    backgroundColor: colors.surfaceRaised,
    borderRadius: radii.control,
    borderLeftWidth: 4,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  lines: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  title: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
  },
  actionsBelow: { width: '100%', marginTop: -spacing.md },
});
