import { useState } from 'react';

import { useAction } from '~/lib/use-action';

import { Button } from './button';
import { type ConfirmationTexts, ConfirmDialog } from './confirm-dialog';

interface DeleteButtonProps extends ConfirmationTexts {
  onDelete(): Promise<unknown>;
  onDeleted(): void;
}

export function DeleteButton({ onDelete, onDeleted, ...texts }: DeleteButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error } = useAction(onDelete);
  return (
    <>
      <Button variant="danger" onClick={() => setIsConfirming(true)}>
        {texts.confirmLabel}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          {...texts}
          isPending={isPending}
          error={error}
          onConfirm={() => mutate(undefined, { onSuccess: onDeleted })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
