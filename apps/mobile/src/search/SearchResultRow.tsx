import { StyleSheet, Text as NativeText, View } from 'react-native';

import { Icon } from '../design/Icon';
import { Text, type TextProps } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { spacing } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { ellipsizeText } from '../design/unicode';
import { CARD_KINDS, getCardTitle } from '../records/labels';
import { splitByMatches } from './matchSegments';
import type { MatchSource, SearchResult } from './searchCards';

const MAX_EXCERPT_LENGTH = 100;

const SOURCE_PREFIXES: Record<Exclude<MatchSource, 'title'>, string> = {
  tag: '',
  notes: '',
  checklist: 'Checklist: ',
  comment: 'Comment: ',
};

interface HighlightedTextProps extends TextProps {
  terms: readonly string[];
  children: string;
}

function HighlightedText({ terms, children, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <Text {...props}>
      {splitByMatches(children, terms).map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={styles.match}>
            {text}
          </NativeText>
        ) : (
          text
        )
      )}
    </Text>
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  /** The normalized words of the query. */
  terms: readonly string[];
  onPress: () => void;
}

export function SearchResultRow({ result, terms, onPress }: SearchResultRowProps) {
  const styles = useStyles();
  const { card, source, excerpt } = result;
  const title = getCardTitle(card);
  const subtitle =
    source !== 'title' && SOURCE_PREFIXES[source] + ellipsizeText(excerpt, MAX_EXCERPT_LENGTH);
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      feedback="highlight"
      style={styles.row}
      onPress={onPress}
    >
      <Icon name={CARD_KINDS[card.kind].icon} color="textMuted" />
      <View style={styles.text}>
        <HighlightedText terms={terms}>{title}</HighlightedText>
        {subtitle ? (
          <HighlightedText terms={terms} variant="small" color="textMuted">
            {subtitle}
          </HighlightedText>
        ) : null}
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    row: {
      minHeight: 54,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    text: { flex: 1, paddingVertical: spacing.md },
    match: { color: colors.onSticky, backgroundColor: colors.sticky },
  })
);
