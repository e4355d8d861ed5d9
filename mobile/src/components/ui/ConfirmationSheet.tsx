import type { PropsWithChildren } from 'react';
import { useTranslation } from '../../context/LanguageContext';
import { useSubmission } from '../../hooks/useSubmission';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  /** If it returns a promise, the sheet closes on fulfilment and shows the error on rejection. */
  onConfirm: () => unknown;
}

interface ConfirmationSheetProps extends Confirmation, PropsWithChildren {
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const { submit, isPending, errorMessage } = useSubmission();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Notice variant="error" message={errorMessage} />
          <Button
            label={confirmLabel}
            variant={variant}
            loading={isPending}
            onPress={() => submit(onConfirm, onClose)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            color="text"
            onPress={onClose}
          />
        </>
      }
    >
      <Text color="secondaryText">{message}</Text>
      {children}
    </Sheet>
  );
}
