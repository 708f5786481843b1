import { StyleSheet, View } from 'react-native';

import { Banner } from '../design/Banner';
import { Button } from '../design/Button';
import { FilterChips } from '../design/FilterChips';
import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { screenPadding, spacing } from '../design/tokens';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useIsOnline } from '../sync/hooks';
import type { BoardScope } from './boardFilter';

const SCOPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
  { value: 'shared', label: 'Shared' },
] as const;

interface BoardsHeaderProps {
  hasBoards: boolean;
  /** `null` while the search field is closed. */
  query: string | null;
  scope: BoardScope;
  onQueryChange: (query: string | null) => void;
  onScopeChange: (scope: BoardScope) => void;
}

export function BoardsHeader({
  hasBoards,
  query,
  scope,
  onQueryChange,
  onScopeChange,
}: BoardsHeaderProps) {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.header}>
      {query === null ? (
        <View style={styles.titleRow}>
          <Text role="heading" variant="display" style={styles.fill}>
            Boards
          </Text>
          {hasBoards && (
            <IconButton icon="magnify" label="Search boards" onPress={() => onQueryChange('')} />
          )}
          <IconButton
            icon="cog-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      ) : (
        <View style={styles.titleRow}>
          <TextField
            label="Search boards"
            placeholder="Search boards"
            icon="magnify"
            autoFocus
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            containerStyle={styles.searchField}
            onChangeText={onQueryChange}
          />
          <Button label="Cancel" variant="ghost" size="small" onPress={() => onQueryChange(null)} />
        </View>
      )}
      {hasBoards && (
        <FilterChips
          label="Show boards"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={onScopeChange}
        />
      )}
      {hasBoards && !isOnline && (
        <View style={styles.banner}>
          <Banner icon="cloud-off-outline" message="Offline. Changes sync when you reconnect." />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: screenPadding, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titleRow: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.sm,
  },
  fill: { flex: 1 },
  searchField: { flex: 1, marginVertical: spacing.xs },
  banner: { marginTop: spacing.sm },
});
