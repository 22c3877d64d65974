import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { FilterChip, TAB_LIST_PROPS } from '@/components';
import { spacing } from '@/styles/theme';
import { createThemedStyles } from '@/styles/theme-context';

import { LIST_CATEGORIES, type ListCategory } from './pooja-entries';

/** Keeps part of the last chip visible on a small phone. */
const MAX_LABEL_SCALE = 1.3;

interface CategoryChipsProps {
  selectedCategory: ListCategory;
  onSelect(category: ListCategory): void;
}

export function CategoryChips({ selectedCategory, onSelect }: CategoryChipsProps) {
  const { t } = useTranslation('poojas');
  const styles = useStyles();
  return (
    <ScrollView
      {...TAB_LIST_PROPS}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {LIST_CATEGORIES.map((category) => (
        <FilterChip
          key={category}
          label={t(`categories.${category}`)}
          isSelected={category === selectedCategory}
          onPress={() => onSelect(category)}
          maxLabelScale={MAX_LABEL_SCALE}
          style={styles.chip}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.background },
  chips: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  chip: { flexGrow: 1 },
}));
