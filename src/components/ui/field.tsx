import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';

import { Badge } from './badge';
import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Two or three words, shown beside the label. */
  warning?: string;
  optional?: boolean;
}

/** The label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  warning,
  optional,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useLocale();
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {!!warning && <Badge label={warning} status="warning" icon={TriangleAlert} />}
        {optional && !warning && (
          <Column>
            <Text variant="caption" tone="muted">
              {t('forms.optional')}
            </Text>
          </Column>
        )}
      </Row>
      {children}
      {!!error && (
        <Text role="alert" aria-live="polite" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
