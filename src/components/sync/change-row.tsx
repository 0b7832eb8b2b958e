import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { FactList } from '@/components/ui/fact-list';
import { ListRow } from '@/components/ui/list-row';
import { useLocale } from '@/lib/i18n/use-locale';
import { describeRecord } from '@/lib/sync/descriptions';
import type { PendingChange } from '@/lib/sync/queue';
import { useRecordCaption } from '@/lib/sync/use-record-caption';

const OPERATION_ICONS = { created: Plus, edited: Pencil, deleted: Trash2 };

function getOperation({ localRecord }: PendingChange): keyof typeof OPERATION_ICONS {
  if (!localRecord) return 'deleted';
  return localRecord.version === 0 ? 'created' : 'edited';
}

/** Opens the values of the changed record when pressed. */
export function ChangeRow({ change }: { change: PendingChange }) {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const caption = useRecordCaption(change.type, change.vehicleId);
  const operation = getOperation(change);
  const record = change.localRecord ?? change.serverRecord;
  const { title, fields } = record
    ? describeRecord(change.type, record, locale)
    : { title: caption, fields: [] };

  return (
    <>
      <ListRow
        icon={OPERATION_ICONS[operation]}
        title={title}
        subtitle={`${locale.t(`sync.operations.${operation}`)} · ${caption}`}
        onPress={fields.length > 0 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <FactList facts={fields} />
        </Dialog>
      )}
    </>
  );
}
