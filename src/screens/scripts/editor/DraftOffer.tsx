import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { HighlightedCode } from '@/components/HighlightedCode';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Panel } from '@/components/ui/Panel';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StatusBanner } from '@/components/ui/StatusBanner';
import type { ScriptDraft } from '@/services/storage/ScriptRepository';

const PREVIEW_LENGTH = 4000;

interface DraftOfferProps {
  header: ReactElement;
  draft: ScriptDraft;
  onAnswer: (answer: 'restore' | 'discard') => void;
}

/** Leaving this screen without an answer keeps the draft. */
export function DraftOffer({ header, draft, onAnswer }: DraftOfferProps): ReactElement {
  return (
    <Screen
      header={header}
      footer={
        <ButtonRow>
          <Button variant="destructive" label="Discard" onPress={() => onAnswer('discard')} />
          <Button label="Restore changes" onPress={() => onAnswer('restore')} />
        </ButtonRow>
      }
    >
      <ScrollContent>
        <StatusBanner
          tone="info"
          icon="backup-restore"
          title="You have unsaved changes"
          message={`Poshdeck kept what you typed on ${format(draft.savedAt, "d MMM 'at' H:mm")}. Restore it to carry on, or discard it to open the saved script.`}
        />
        <ListSectionTitle title={draft.text.length > PREVIEW_LENGTH ? 'Start of your draft' : 'Your draft'} />
        <Panel>
          <ScrollView horizontal tabIndex={0}>
            <AppText variant="codeSmall">
              <HighlightedCode source={draft.text.slice(0, PREVIEW_LENGTH).trimEnd()} />
            </AppText>
          </ScrollView>
        </Panel>
      </ScrollContent>
    </Screen>
  );
}
