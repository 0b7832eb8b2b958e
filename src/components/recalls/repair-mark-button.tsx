import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useLocalWrite } from '@/lib/database/use-local-write';
import { useLocale } from '@/lib/i18n/use-locale';
import { toggleRepairMark } from '@/lib/recalls/repairs';

interface RepairMarkButtonProps {
  vehicleId: string;
  campaignId: string;
  isRepaired: boolean;
  onSaved(): void;
}

export function RepairMarkButton({
  vehicleId,
  campaignId,
  isRepaired,
  onSaved,
}: RepairMarkButtonProps) {
  const { t } = useLocale();
  const write = useLocalWrite();

  function toggleMark() {
    write.mutate((database) => toggleRepairMark(database, vehicleId, campaignId), {
      onSuccess: onSaved,
    });
  }
  return (
    <>
      <ErrorNotice error={write.error} />
      <Button
        label={t(isRepaired ? 'recalls.repair.unmark' : 'recalls.repair.mark')}
        icon={isRepaired ? Undo2 : Check}
        variant={isRepaired ? 'secondary' : 'primary'}
        disabled={write.isPending}
        onPress={toggleMark}
      />
    </>
  );
}
