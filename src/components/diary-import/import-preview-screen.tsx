import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { getErrorCode } from '@/lib/api/errors';
import type { ImportResult } from '@/lib/diary-import/import-actions';
import { type ImportFile, isFileTooLarge } from '@/lib/diary-import/import-file';
import { findOpenQuestion, type ImportOptions } from '@/lib/diary-import/settings';
import { useImportPreview } from '@/lib/diary-import/use-import-preview';
import { useLocale } from '@/lib/i18n/use-locale';

import { ConfirmImportButton } from './confirm-import-button';
import { FileCaption } from './file-caption';
import { ImportFailure } from './import-failure';
import { ImportQuestion } from './import-question';
import { PreviewDetails } from './preview-details';

interface ImportPreviewScreenProps {
  vehicleId: string;
  file: ImportFile;
  onPickFile(): void;
  onImported(result: ImportResult): void;
}

export function ImportPreviewScreen({
  vehicleId,
  file,
  onPickFile,
  onImported,
}: ImportPreviewScreenProps) {
  const { t } = useLocale();
  const [options, setOptions] = useState<ImportOptions>({});
  const { data: preview, error, isFetching, refetch } = useImportPreview(vehicleId, file, options);
  const question = preview && findOpenQuestion(preview, options);
  const changeOptions = (changes: ImportOptions) => setOptions({ ...options, ...changes });
  const pickProps = {
    label: t('diaryImport.pickOtherFile'),
    icon: FolderOpen,
    onPress: onPickFile,
  };
  const canImport = !!preview && !question && preview.newEntries.length > 0;

  function renderContent() {
    if (isFileTooLarge(file)) {
      return <ImportFailure code="import_file_too_large" onRetry={refetch} />;
    }
    if (error && !isFetching) return <ImportFailure code={getErrorCode(error)} onRetry={refetch} />;
    if (!preview) return <Skeleton heights={[72, 160, 56, 56]} />;
    if (question) {
      return (
        <ImportQuestion
          question={question}
          vehicleNames={preview.vehicleNames}
          onChange={changeOptions}
        />
      );
    }
    return <PreviewDetails preview={preview} options={options} onChange={changeOptions} />;
  }

  return (
    <Screen
      title={t('diaryImport.title')}
      width={canImport ? 'wide' : 'form'}
      actions={canImport && <IconButton {...pickProps} />}
      footer={
        canImport ? (
          <ConfirmImportButton
            vehicleId={vehicleId}
            fileName={file.name}
            preview={preview}
            onImported={onImported}
          />
        ) : (
          <Button {...pickProps} variant="secondary" />
        )
      }
    >
      <FileCaption fileName={file.name} format={preview?.format} />
      {renderContent()}
    </Screen>
  );
}
