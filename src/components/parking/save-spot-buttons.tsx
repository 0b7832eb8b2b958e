import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { useLocale } from '@/lib/i18n/use-locale';
import { useCurrentLocation } from '@/lib/parking/use-location';
import { useSpotReplacement } from '@/lib/parking/use-spots';

import { NoteDialog } from './note-dialog';

interface SaveSpotButtonsProps {
  vehicleId: string | null;
  hasSpot: boolean;
}

/** Saves with one tap. Without a fresh GPS fix, it asks for a note first. */
export function SaveSpotButtons({ vehicleId, hasSpot }: SaveSpotButtonsProps) {
  const { t } = useLocale();
  const { status, fix } = useCurrentLocation();
  const replacement = useSpotReplacement(vehicleId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);
  const closeDialog = () => setIsDialogOpen(false);
  const isSearching = status === 'searching';
  const saveLabel = t(hasSpot ? 'parking.saveNew' : 'parking.save');
  const needsDialog = !['searching', 'good', 'weak'].includes(status);
  const hint = t(fix ? 'parking.note.staleHint' : 'parking.note.noFixHint');

  function saveSpot(note: string) {
    const values = {
      latitude: fix?.latitude ?? null,
      longitude: fix?.longitude ?? null,
      isApproximate: status === 'weak' || status === 'stale',
      note,
      savedAt: new Date().toISOString(),
    };
    replacement.mutate(values, { onSuccess: closeDialog });
  }

  return (
    <>
      {!hasSpot && !needsDialog && (
        <Button label={t('parking.saveWithNote')} variant="secondary" onPress={openDialog} />
      )}
      <Button
        label={isSearching ? t('parking.locating') : saveLabel}
        variant={hasSpot ? 'secondary' : 'primary'}
        grow
        loading={isSearching}
        onPress={needsDialog ? openDialog : () => saveSpot('')}
      />
      {isDialogOpen && (
        <NoteDialog
          isRequired={!fix}
          hint={needsDialog || !fix ? hint : undefined}
          onSubmit={saveSpot}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
