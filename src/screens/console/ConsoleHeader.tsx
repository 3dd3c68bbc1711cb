import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useCanQueryServer } from '@/components/cmdlet-picker/useCanQueryServer';
import { AppText, TextSpan } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateDot } from '@/components/ui/StateDot';
import { colors, type ColorName } from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { SessionState } from '@/services/remote/RemoteSession';
import type { Server } from '@/services/storage/serverSchema';
import type { Session } from '@/stores/sessions/sessionReducer';

const STATE_APPEARANCES: Record<SessionState, { label: string; color?: ColorName }> = {
  idle: { label: 'Disconnected' },
  connecting: { label: 'Connecting', color: 'accent' },
  connected: { label: 'Connected', color: 'success' },
  running: { label: 'Connected', color: 'success' },
  failed: { label: 'Failed', color: 'error' },
  closed: { label: 'Disconnected' },
};

interface ConsoleHeaderProps {
  server: Server;
  session: Session;
  onBack: () => void;
  onFind?: () => void;
}

export function ConsoleHeader({ server, session, onBack, onFind }: ConsoleHeaderProps): ReactElement {
  const navigation = useNavigation();
  const hasOverview = useCanQueryServer(server.id);
  const { label, color } = STATE_APPEARANCES[session.state];
  const productName = useIsNarrowWindow() ? 'PS' : 'PowerShell';
  const version = session.powerShellVersion?.split('.').slice(0, 2).join('.');
  return (
    <ScreenHeader
      title={server.name}
      preservesCase
      onBack={onBack}
      trailing={
        <>
          {hasOverview && (
            <IconButton
              icon="gauge"
              label="Overview"
              onPress={() => navigation.navigate('Overview', { serverId: server.id })}
            />
          )}
          {onFind && <IconButton icon="magnify" label="Find in output" onPress={onFind} />}
        </>
      }
      subtitle={
        <>
          <StateDot color={color} />
          <AppText
            aria-live="polite"
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.status}
          >
            <TextSpan style={color && { color: colors[color] }}>{label}</TextSpan>
            {version && ` · ${productName} ${version}`}
          </AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
