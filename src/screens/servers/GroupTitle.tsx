import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListSectionTitle } from '@/components/ui/ListSectionTitle';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import type { ServerGroup } from '@/services/servers/groupServers';
import { formatCount } from '@/utils/formatCount';

import type { ServerSelection } from './useServerSelection';

/** While servers are being selected, it selects its whole group. */
export function GroupTitle({ group, selection }: { group: ServerGroup; selection: ServerSelection }): ReactElement {
  const { name = 'No group', servers } = group;
  const title = <ListSectionTitle title={name} count={servers.length} />;
  if (!selection.isActive) return title;
  const isSelected = selection.areSelected(servers);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${formatCount(servers.length, 'server')}`}
      aria-checked={isSelected}
      onPress={() => selection.toggleServers(servers)}
      style={styles.row}
    >
      <View style={styles.title}>{title}</View>
      {isSelected ? (
        <Icon name="checkbox-marked" size={24} color="accent" />
      ) : (
        <Icon name="checkbox-blank-outline" size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
});
