import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import type { ImportFormat } from '@/lib/api/generated';
import { useLocale } from '@/lib/i18n/use-locale';

export function FileCaption({ fileName, format }: { fileName: string; format?: ImportFormat }) {
  const { t } = useLocale();
  return (
    <Row>
      <Icon icon={FileSpreadsheet} tone="muted" size="small" />
      <Text variant="small" tone="muted" numberOfLines={1} ellipsizeMode="middle" grow>
        {fileName}
      </Text>
      {format && <Badge label={t(`diaryImport.formats.${format}`)} status="info" />}
    </Row>
  );
}
