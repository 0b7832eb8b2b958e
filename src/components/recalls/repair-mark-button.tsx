import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { useDatabase } from '@/lib/database/database';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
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
  const database = useDatabase();
  const toggleMark = useMutation({
    mutationFn: async () => toggleRepairMark(database, vehicleId, campaignId),
    onSuccess: () => {
      playSuccessHaptic();
      onSaved();
    },
  });
  return (
    <>
      <ErrorNotice error={toggleMark.error} />
      <Button
        label={t(isRepaired ? 'recalls.repair.unmark' : 'recalls.repair.mark')}
        icon={isRepaired ? Undo2 : Check}
        variant={isRepaired ? 'secondary' : 'primary'}
        disabled={toggleMark.isPending}
        onPress={toggleMark.mutate}
      />
    </>
  );
}
