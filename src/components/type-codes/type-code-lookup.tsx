import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { useLocale } from '@/lib/i18n/use-locale';
import { useTypeCandidates } from '@/lib/type-codes/use-type-candidates';
import type { VehicleFormApi } from '@/lib/vehicles/vehicle-schema';

import { TypeCandidates } from './type-candidates';

export function TypeCodeLookup({ form }: { form: VehicleFormApi }) {
  const { t } = useLocale();
  const [hsn, tsn] = useWatch({ control: form.control, name: ['hsn', 'tsn'] });
  const { data: candidates, isLoading, isError, refetch } = useTypeCandidates(hsn, tsn);

  if (isLoading) return <Skeleton heights={[66]} />;
  if (candidates?.length) return <TypeCandidates form={form} candidates={candidates} />;
  if (candidates) return <Notice message={t('typeCodes.unknown')} />;
  if (!isError) return null;
  return (
    <Notice icon={WifiOff} message={t('typeCodes.unreachable')}>
      <Button label={t('common.retry')} variant="secondary" compact onPress={refetch} />
    </Notice>
  );
}
