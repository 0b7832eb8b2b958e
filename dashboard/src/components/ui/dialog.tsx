import { type ReactNode, type SyntheticEvent, useLayoutEffect, useRef } from 'react';

import { useLocale } from '~/lib/preferences';

import { Button } from './button';

interface DialogProps {
  title: string;
  isWide?: boolean;
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A modal dialog that is open while it is mounted. */
export function Dialog({ title, isWide, footer, children, onClose }: DialogProps) {
  const { t } = useLocale();
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current!;
    dialog.showModal();
    // Closing before the removal returns the focus to the element that opened the dialog.
    return () => dialog.close();
  }, []);

  function requestClose(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={title}
      data-wide={isWide}
      onCancel={requestClose}
      // A browser lets a page prevent only the first of two consecutive cancel events.
      onKeyDown={(event) => event.key === 'Escape' && requestClose(event)}
    >
      <header>
        <h2>{title}</h2>
        <Button variant="ghost" icon="x" aria-label={t('common.close')} onClick={onClose} />
      </header>
      <div className="dialog-body stack">{children}</div>
      {footer && <footer>{footer}</footer>}
    </dialog>
  );
}
