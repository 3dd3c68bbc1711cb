import type { ReactElement } from 'react';

import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';

import { CloudAccountsCard } from './cloud/CloudAccountsCard';
import { CustomHelpCard } from './custom-help/CustomHelpCard';
import { NewsCard } from './news/NewsCard';
import { SettingsCards } from './settings/SettingsCards';

export function MoreScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="More" />}>
      <ScrollContent>
        <ListSectionTitle title="Online" />
        <CloudAccountsCard />
        <NewsCard />
        <ListSectionTitle title="On this phone" />
        <CustomHelpCard />
        <SettingsCards />
      </ScrollContent>
    </Screen>
  );
}
