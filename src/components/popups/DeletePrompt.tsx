import { useState, type PropsWithChildren } from 'react';
import { Button } from '../buttons/Button';
import { Notice } from '../common/Notice';
import { SheetIntro, type SheetIntroProps } from './SheetIntro';

interface DeletePromptProps extends SheetIntroProps, PropsWithChildren {
  confirmLabel: string;
  /** A rejection is shown in the prompt, because a toast renders beneath a sheet. */
  onConfirm(): Promise<unknown>;
  onCancel(): void;
}

/** The content of a sheet that confirms a deletion. `children` are gentler alternatives. */
export function DeletePrompt({
  confirmLabel,
  onConfirm,
  onCancel,
  children,
  ...introProps
}: DeletePromptProps) {
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  function confirmDeletion(): void {
    setStatus('deleting');
    onConfirm().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  return (
    <>
      <SheetIntro {...introProps} />
      {status === 'failed' && (
        <Notice message="That could not be deleted. Please try again." />
      )}
      {children}
      <Button
        label={confirmLabel}
        variant="destructive"
        isBusy={status === 'deleting'}
        onPress={confirmDeletion}
      />
      <Button label="Cancel" variant="quiet" onPress={() => onCancel()} />
    </>
  );
}
