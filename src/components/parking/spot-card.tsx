import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import type { ParkingSpot } from '@/lib/database/schema/parking';
import { useLocale } from '@/lib/i18n/use-locale';
import { useRecordUpdate } from '@/lib/sync/use-record-mutations';

import { NoteDialog } from './note-dialog';
import { SpotRow } from './spot-row';

/** The spot's note, vehicle and time parked. A tap edits the note. */
export function SpotCard({ spot }: { spot: ParkingSpot }) {
  const { t } = useLocale();
  const [isEditing, setIsEditing] = useState(false);
  const noteUpdate = useRecordUpdate('parkingSpot', spot);
  const closeDialog = () => setIsEditing(false);
  return (
    <>
      <List bordered>
        <SpotRow
          spot={spot}
          title={spot.note || t('parking.note.add')}
          trailing={<Icon icon={Pencil} tone="muted" size="small" />}
          onPress={() => setIsEditing(true)}
        />
      </List>
      {isEditing && (
        <NoteDialog
          initialNote={spot.note}
          isRequired={spot.latitude === null}
          onSubmit={(note) => noteUpdate.mutate({ note }, { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
