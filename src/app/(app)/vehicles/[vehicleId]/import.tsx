import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { ImportDoneScreen } from '@/components/diary-import/import-done-screen';
import { ImportPreviewScreen } from '@/components/diary-import/import-preview-screen';
import { ImportStartScreen } from '@/components/diary-import/import-start-screen';
import { MissingVehicleScreen } from '@/components/vehicles/missing-vehicle-screen';
import type { ImportResult } from '@/lib/diary-import/import-actions';
import { type ImportFile, pickImportFile } from '@/lib/diary-import/import-file';
import { showErrorToast } from '@/lib/feedback/toast-store';
import { useVehicle } from '@/lib/vehicles/use-vehicles';

type Step =
  | { name: 'start' }
  | { name: 'preview'; file: ImportFile }
  | { name: 'done'; result: ImportResult };

export default function DiaryImportScreen() {
  const { vehicleId } = useLocalSearchParams<{ vehicleId: string }>();
  const vehicle = useVehicle(vehicleId);
  const [step, setStep] = useState<Step>({ name: 'start' });
  if (!vehicle) return <MissingVehicleScreen />;

  async function pickFile() {
    const file = await pickImportFile().catch(showErrorToast);
    if (file) setStep({ name: 'preview', file });
  }

  switch (step.name) {
    case 'start':
      return <ImportStartScreen vehicle={vehicle} onPickFile={pickFile} />;
    case 'preview':
      return (
        <ImportPreviewScreen
          key={step.file.uri}
          vehicleId={vehicleId}
          file={step.file}
          onPickFile={pickFile}
          onImported={(result) => setStep({ name: 'done', result })}
        />
      );
    case 'done':
      return (
        <ImportDoneScreen
          vehicle={vehicle}
          result={step.result}
          onUndone={() => setStep({ name: 'start' })}
        />
      );
  }
}
