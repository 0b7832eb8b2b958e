import { Screen } from '@/components/ui/screen';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecallCheck } from '@/lib/recalls/use-recall-check';
import type { MakeModelYear } from '@/lib/vehicle-names/make-model-year';

import { RecallErrorState } from './recall-error-state';
import { RecallLoadingState } from './recall-loading-state';
import { RecallReport } from './recall-report';
import { ShareRecallsButton } from './share-recalls-button';
import { VinCheckButton } from './vin-check-button';

interface RecallCheckScreenProps {
  car: MakeModelYear;
  vehicleId: string | undefined;
}

export function RecallCheckScreen({ car, vehicleId }: RecallCheckScreenProps) {
  const { t } = useLocale();
  const { check, error, isFetching, refetch } = useRecallCheck(car);
  return (
    <Screen
      title={t('recalls.title')}
      width={check?.recalls.length ? 'wide' : 'form'}
      actions={check && <ShareRecallsButton car={car} check={check} />}
      footer={check && <VinCheckButton make={car.make} check={check} />}
      onRefresh={refetch}
    >
      {error && <RecallErrorState error={error} onRetry={refetch} />}
      {!error && !check && <RecallLoadingState car={car} />}
      {check && (
        <RecallReport
          car={car}
          vehicleId={vehicleId}
          check={check}
          isFetching={isFetching}
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
