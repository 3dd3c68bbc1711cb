import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { ServerPickerSheet } from '@/components/ServerPickerSheet';
import { useServices, useStores } from '@/contexts/AppContext';
import { useCopyText } from '@/hooks/useCopyText';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { TopicPage } from '@/services/reference/HelpTopic';
import { getSampleCommand } from '@/services/reference/page/codeSamples';
import { createPageBody } from '@/services/reference/page/createPageBody';
import { parsePageLink } from '@/services/reference/page/pageLinks';
import type { Server } from '@/services/storage/serverSchema';

import { useOpenTopic } from './useOpenTopic';

export function TopicPageView({ page, anchor }: { page: TopicPage; anchor?: string }): ReactElement {
  const { HtmlView, openWebPage } = useServices();
  const { sessions, toast } = useStores();
  const navigation = useNavigation();
  const openTopic = useOpenTopic();
  const copyText = useCopyText();
  const serverPicker = useSheetTarget<string>();
  const bodyHtml = useMemo(() => createPageBody(page.html, anchor), [page.html, anchor]);

  function followLink(href: string): void {
    const link = parsePageLink(href);
    if (link?.kind === 'topic') {
      openTopic(link.topicId, link.anchor);
    } else if (link?.kind === 'web') {
      openWebPage(link.url).catch((error: unknown) => toast.getState().showError(error, 'Could not open the link.'));
    } else if (link) {
      const command = getSampleCommand(page.html, link.sampleIndex) ?? '';
      if (link.kind === 'copy') copyText(command);
      else serverPicker.open(command);
    }
  }

  function insertInConsole({ id: serverId }: Server): void {
    sessions.getState().insertDraft(serverId, serverPicker.target ?? '');
    // Returns to the Console that this page was opened from, if there is one.
    navigation.navigate('Console', { serverId }, { pop: true });
  }

  return (
    <>
      <HtmlView title={page.name} bodyHtml={bodyHtml} anchor={anchor} onLinkPress={followLink} />
      {serverPicker.target !== null && (
        <ServerPickerSheet
          isVisible={serverPicker.isVisible}
          title="Use in Console"
          onClose={serverPicker.close}
          onSelect={insertInConsole}
        />
      )}
    </>
  );
}
