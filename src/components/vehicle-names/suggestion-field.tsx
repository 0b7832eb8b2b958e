import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { ScrollView } from 'react-native';

import type { ControlledProps } from '@/components/forms/controlled-props';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/ui/column';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radius } from '@/theme/radius';
import { sizes } from '@/theme/sizes';
import { spacing } from '@/theme/spacing';
import { createThemedStyles } from '@/theme/use-theme';

interface SuggestionFieldProps {
  label: string;
  placeholder: string;
  suggestions: string[];
  /** Called when a suggestion or the keyboard's Next key is pressed. */
  onComplete(): void;
}

/** A field for any text, with a row of suggestions until it holds one of them or its saved value. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  onComplete,
  ...fieldProps
}: ControlledProps<Values, Output> & SuggestionFieldProps) {
  const styles = useStyles();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const [initialValue] = useState<string>(field.value);
  const hasSavedValue = initialValue !== '' && field.value === initialValue;
  const isComplete = hasSavedValue || suggestions.includes(field.value);

  function selectSuggestion(suggestion: string) {
    field.onChange(suggestion);
    onComplete();
  }

  return (
    <Column gap="sm">
      <FormTextField
        {...fieldProps}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onComplete}
      />
      {!isComplete && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion}
              onPress={() => selectSuggestion(suggestion)}
              style={styles.suggestion}
            >
              <Text variant="label">{suggestion}</Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { marginHorizontal: -spacing.lg },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  suggestion: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.fill,
  },
}));
