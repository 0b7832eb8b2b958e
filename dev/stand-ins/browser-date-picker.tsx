import type { DatePickerProps } from '@/services/date-picker';
import { radius } from '@/theme/radius';
import { spacing } from '@/theme/spacing';
import { fontFamilies, typography } from '@/theme/typography';
import { useColors, useThemeName } from '@/theme/use-theme';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export function BrowserDatePicker({ label, value, onChange, onClose }: DatePickerProps) {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={label}
      autoFocus
      defaultValue={formatISO(value, { representation: 'date' })}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
      onKeyDown={({ key }) => key === 'Enter' && onClose()}
      style={{
        padding: spacing.md,
        border: 'none',
        borderRadius: radius.base,
        backgroundColor: colors.fill,
        colorScheme: useThemeName(),
        fontFamily: fontFamilies.regular,
        fontSize: typography.body.fontSize,
      }}
    />
  );
}
