import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CardFilter } from '../canvas/filterSlice';
import { Chip } from '../design/Chip';
import { screenContentStyle } from '../design/Screen';
import { SectionHeader } from '../design/SectionHeader';
import { Text } from '../design/Text';
import { spacing } from '../design/tokens';
import { CARD_STATUS_OPTIONS } from '../records/labels';
import { listCategories } from '../records/lookups';
import { listRecords } from '../records/recordTable';
import type { BoardRecords } from '../records/types';

/** Rarer tags are found by searching for them. */
const MAX_TAG_COUNT = 60;

function listFrequentTags(cards: BoardRecords['cards']): string[] {
  const counts = new Map<string, number>();
  for (const tag of listRecords(cards).flatMap(card => card.tags)) {
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  }
  return [...counts]
    .sort(
      ([firstTag, firstCount], [secondTag, secondCount]) =>
        secondCount - firstCount || (firstTag < secondTag ? -1 : 1)
    )
    .slice(0, MAX_TAG_COUNT)
    .map(([tag]) => tag);
}

interface OptionGroupProps<Value> {
  title: string;
  options: { value: Value; label: string; color?: string }[];
  selectedValues: Value[];
  onChange: (values: Value[]) => void;
}

function OptionGroup<Value extends string>({
  title,
  options,
  selectedValues,
  onChange,
}: OptionGroupProps<Value>) {
  if (options.length === 0) {
    return null;
  }
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} />
      <View style={styles.chips}>
        {options.map(({ value, label, color }) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              aria-checked={isSelected}
              label={label}
              dotColor={color}
              variant={isSelected ? 'selected' : 'strong'}
              onPress={() =>
                onChange(
                  isSelected
                    ? selectedValues.filter(other => other !== value)
                    : [...selectedValues, value]
                )
              }
            />
          );
        })}
      </View>
    </View>
  );
}

interface FilterOptionsProps {
  records: BoardRecords;
  filter: CardFilter;
  onChange: (filter: CardFilter) => void;
}

export function FilterOptions({ records, filter, onChange }: FilterOptionsProps) {
  const tags = useMemo(() => listFrequentTags(records.cards), [records.cards]);
  return (
    <ScrollView
      contentContainerStyle={[screenContentStyle, styles.content]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <Text variant="small" color="textMuted">
        Search titles, notes, tags, checklists and comments, or pick a filter to dim everything
        else.
      </Text>
      <OptionGroup
        title="Category"
        options={listCategories(records).map(({ id, name, color }) => ({
          value: id,
          label: name || 'Unnamed',
          color,
        }))}
        selectedValues={filter.categoryIds}
        onChange={categoryIds => onChange({ ...filter, categoryIds })}
      />
      <OptionGroup
        title="Status"
        options={CARD_STATUS_OPTIONS}
        selectedValues={filter.statuses}
        onChange={statuses => onChange({ ...filter, statuses })}
      />
      <OptionGroup
        title="Tag"
        options={tags.map(tag => ({ value: tag, label: `#${tag}` }))}
        selectedValues={filter.tags}
        onChange={selectedTags => onChange({ ...filter, tags: selectedTags })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xs },
});
