import { StyleSheet, View } from 'react-native';

import { IconButton } from '../design/IconButton';
import { screenContentStyle } from '../design/Screen';
import { TextField } from '../design/TextField';
import { spacing } from '../design/tokens';

interface SearchFieldProps {
  query: string;
  autoFocus?: boolean;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ query, autoFocus, onChangeQuery }: SearchFieldProps) {
  return (
    <View style={[screenContentStyle, styles.frame]}>
      <TextField
        label="Search this board"
        placeholder="Search this board"
        icon="magnify"
        value={query}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        trailing={
          query !== '' && (
            <IconButton
              icon="close"
              label="Clear search"
              color="textMuted"
              onPress={() => onChangeQuery('')}
            />
          )
        }
        onChangeText={onChangeQuery}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, paddingBottom: spacing.xs },
});
