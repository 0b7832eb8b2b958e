import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';

import { useLocale } from '@/lib/i18n/use-locale';

import { Dialog } from './dialog';
import { IconButton } from './icon-button';
import { List } from './list';
import { ListRow } from './list-row';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  destructive?: boolean;
}

/** The "…" button of a header, and the dialog that it opens. */
export function ActionMenu({ title, actions }: { title: string; actions: MenuAction[] }) {
  const { t } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)}>
          <List>
            {actions.map(({ label, icon, onPress, destructive }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                iconStatus={destructive ? 'danger' : 'neutral'}
                onPress={() => {
                  setIsOpen(false);
                  onPress();
                }}
              />
            ))}
          </List>
        </Dialog>
      )}
    </>
  );
}
