import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useListFinanceCategoriesQuery, type FinanceEntryKind } from '@/store/api/generatedApi';
import { isSameCategory, suggestCategories } from '@/utils/financeEntries';
import { t } from '@/utils/locale';

import { ChipRow } from '../buttons/ChipRow';
import { FilterChip } from '../buttons/FilterChip';
import { TextField, type TextFieldProps } from '../inputs/TextField';

interface CategoryFieldProps extends Pick<TextFieldProps, 'value' | 'error' | 'onChange'> {
  kind: FinanceEntryKind;
}

/** A text field with the suggested categories of `kind` below it. Belongs in a FieldGroup. */
export function CategoryField({ kind, ...fieldProps }: CategoryFieldProps): ReactNode {
  const usedCategories = useListFinanceCategoriesQuery({ kind }).currentData?.categories ?? [];
  const suggestions = suggestCategories(kind, usedCategories, fieldProps.value);

  return (
    <View>
      <TextField
        {...fieldProps}
        label={t('finance.category')}
        placeholder={t('finance.categoryPlaceholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
      />
      {suggestions.some((category) => !isSameCategory(category, fieldProps.value)) && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map((category) => (
              <FilterChip
                key={category}
                label={category}
                isSelected={isSameCategory(category, fieldProps.value)}
                onPress={() => fieldProps.onChange(category)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
