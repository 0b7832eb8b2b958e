import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { MileageWarning } from '@/lib/diary/mileage-plausibility';
import { useLocale } from '@/lib/i18n/use-locale';

interface MileageWarningDialogProps {
  warning: MileageWarning;
  onConfirm(): void;
  onClose(): void;
}

export function MileageWarningDialog({ warning, ...handlers }: MileageWarningDialogProps) {
  const { t, formatDate, formatMileage } = useLocale();
  const { kind, mileageKm, knownReading } = warning;
  return (
    <ConfirmDialog
      title={t('diary.mileageWarning.title', { mileage: formatMileage(mileageKm) })}
      description={t(`diary.mileageWarning.${kind}`, {
        mileage: formatMileage(knownReading.mileageKm),
        date: formatDate(knownReading.date),
      })}
      confirmLabel={t('diary.mileageWarning.confirm')}
      {...handlers}
    />
  );
}
