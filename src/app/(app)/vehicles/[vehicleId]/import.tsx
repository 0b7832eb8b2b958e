import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ImportDoneScreen } from '@/components/diary-import/import-done-screen';
import { ImportPreviewScreen } from '@/components/diary-import/import-preview-screen';
import { ImportStartScreen } from '@/components/diary-import/import-start-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import { type ImportFile, pickImportFile } from '@/lib/diary-import/import-file';
import { useDiaryImports } from '@/lib/diary-import/imports';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

type Step =
  { name: 'start' } | { name: 'preview'; file: ImportFile } | { name: 'done'; importId: string };

export default function DiaryImportScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  const imports = useDiaryImports(vehicleId);
  const [step, setStep] = useState<Step>({ name: 'start' });
  if (!vehicle) return <MissingVehicleScreen />;

  async function pickFile() {
    const file = await pickImportFile().catch(showErrorToast);
    if (file) setStep({ name: 'preview', file });
  }

  if (step.name === 'preview') {
    return (
      <ImportPreviewScreen
        key={step.file.uri}
        vehicleId={vehicleId}
        file={step.file}
        onPickFile={pickFile}
        onImported={(importId) => setStep({ name: 'done', importId })}
      />
    );
  }
  const completedImport = step.name === 'done' && imports.find(({ id }) => id === step.importId);
  if (completedImport) return <ImportDoneScreen diaryImport={completedImport} />;
  return <ImportStartScreen vehicle={vehicle} imports={imports} onPickFile={pickFile} />;
}
