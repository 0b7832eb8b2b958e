import CheckCheck from 'lucide-react-native/icons/check-check';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { AuditCompletionInput, AuditCompletionValues } from '@/lib/audits/audit-forms';
import { useLocale } from '@/lib/i18n/use-locale';

const SWITCH_WIDTH = 164;

export function AuditItemsField({
  control,
}: {
  control: Control<AuditCompletionInput, unknown, AuditCompletionValues>;
}) {
  const { t } = useLocale();
  const { field, fieldState } = useController({ control, name: 'items' });
  const items = field.value;
  const options = [
    { value: true, label: t('audits.complete.passed') },
    { value: false, label: t('audits.complete.failed') },
  ];

  function markItem(markedIndex: number, isPassed: boolean) {
    field.onChange(
      items.map((item, index) => (index === markedIndex ? { ...item, isPassed } : item)),
    );
  }

  function passRemainingItems() {
    field.onChange(items.map((item) => ({ ...item, isPassed: item.isPassed ?? true })));
  }

  return (
    <Field label={t('audits.form.checklist')} error={fieldState.error?.message}>
      {items.map(({ label, isPassed }, index) => (
        <Row key={index}>
          <Text variant="label" tone={isPassed === false ? 'danger' : 'default'} grow>
            {label}
          </Text>
          <View style={styles.switch}>
            <SegmentedControl
              label={label}
              options={options}
              value={isPassed}
              onChange={(value) => markItem(index, value)}
            />
          </View>
        </Row>
      ))}
      {items.some(({ isPassed }) => isPassed === null) && (
        <Button
          label={t('audits.complete.passRemaining')}
          icon={CheckCheck}
          variant="secondary"
          compact
          onPress={passRemainingItems}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ switch: { width: SWITCH_WIDTH } });
