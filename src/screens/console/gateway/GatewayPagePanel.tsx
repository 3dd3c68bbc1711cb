import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { StatusBanner } from '@/components/ui/StatusBanner';
import { spacing } from '@/constants/theme';
import { useServices, useStores } from '@/contexts/AppContext';
import type { PagePresentation } from '@/services/remote/gateway/GatewayPage';
import type { SessionOutput } from '@/stores/sessions/SessionOutput';
import { selectOutput } from '@/stores/sessions/sessionsStore';

import { GatewayPageFrame } from './GatewayPageFrame';

interface GatewayPagePanelProps {
  serverId: string;
  pageId: number;
  presentation: Exclude<PagePresentation, 'hidden'>;
  /** There is little height, so the banner shows its title only. */
  isCompact: boolean;
}

/** Returns why the session refused to insert the last command, which the hidden output pane would otherwise say. */
function getLastRefusal({ lines }: SessionOutput, connectedAt = ''): string | undefined {
  const lastLine = lines.findLast(({ kind }) => kind !== 'footer');
  // The output of earlier connections is kept, and its errors were real results.
  return lastLine?.kind === 'error' && lastLine.at >= Date.parse(connectedAt) ? lastLine.text : undefined;
}

/** The gateway's own page in place of the output pane and the command line, under a banner that says why. */
export function GatewayPagePanel({ serverId, pageId, presentation, isCompact }: GatewayPagePanelProps): ReactElement {
  const { pages } = useServices().gateway;
  const { servers, sessions, toast } = useStores();
  const connectedAt = useStore(servers, (state) => state.getServer(serverId)?.lastConnectedAt);
  const lastRefusal = useStore(sessions, (state) => getLastRefusal(selectOutput(state, serverId), connectedAt));
  const hidePage = (): void => pages.updatePage(pageId, { presentation: 'hidden' });

  // Cmdlet and History write to the draft, and the command line that would show it is not on screen.
  useEffect(
    () =>
      sessions.subscribe(({ drafts, run, setDraft }, previousState) => {
        const draft = drafts[serverId];
        if (!draft || draft === previousState.drafts[serverId]) return;
        if (presentation === 'revealed') pages.updatePage(pageId, { presentation: 'hidden' });
        if (presentation !== 'console') return;
        setDraft(serverId, '');
        void run(serverId, draft).then((outcome) => {
          if (outcome.kind === 'notRun') toast.getState().showToast(outcome.message, 'error');
        });
      }),
    [pageId, pages, presentation, serverId, sessions, toast],
  );

  function getBanner(): ComponentProps<typeof StatusBanner> {
    switch (presentation) {
      case 'signIn':
        return {
          tone: 'info',
          icon: 'gesture-tap',
          title: 'The gateway needs your answer',
          message: 'Finish signing in on its page. Poshdeck takes over when the console opens.',
        };
      case 'revealed':
        return {
          tone: 'info',
          icon: 'web',
          title: 'Gateway page',
          children: !isCompact && (
            <AppText variant="secondary" color="textSecondary">
              Ignore lines marked ~
            </AppText>
          ),
          actions: [{ label: 'Hide', onPress: hidePage }],
        };
      case 'console':
        if (lastRefusal) return { tone: 'error', title: 'Nothing was inserted', message: lastRefusal };
        return {
          tone: 'warning',
          icon: 'web',
          title: 'Using the gateway’s own console',
          message: 'Poshdeck cannot run commands here. Cmdlet, History and Script fill in the page for you to submit.',
        };
    }
  }

  const banner = getBanner();
  return (
    <View style={styles.panel}>
      <ScrollView style={styles.banner} keyboardShouldPersistTaps="handled">
        <StatusBanner {...banner} message={isCompact && banner.tone !== 'error' ? undefined : banner.message} />
      </ScrollView>
      <GatewayPageFrame pageId={pageId} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  banner: { flexGrow: 0, maxHeight: '40%' },
});
