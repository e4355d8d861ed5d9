import { useState, type PropsWithChildren } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from '../../context/LanguageContext';
import { useSubmission } from '../../hooks/useSubmission';
import { Button } from './Button';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Default: "Save". */
  submitLabel?: string;
  /** The sheet closes on fulfilment. On rejection it shows the error and keeps the input. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Adds a button labelled `confirmLabel` below the main button. */
  deletion?: Confirmation;
  onClose: () => void;
}

export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  deletion,
  onClose,
  children,
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const { submit, isPending, errorMessage } = useSubmission();
  const [prompt, setPrompt] = useState<'discard' | 'delete'>();
  const closePrompt = () => setPrompt(undefined);
  const submitForm = form.handleSubmit((values) => submit(() => onSubmit(values), onClose));
  // An invalid field may be scrolled out of view.
  const hasFieldErrors = Object.keys(errors).length > 0;

  return (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setPrompt('discard') : onClose}
        footer={
          <>
            <Notice
              variant="error"
              message={hasFieldErrors ? t('validation.summary') : errorMessage}
            />
            <Button
              label={submitLabel ?? t('common.save')}
              loading={isPending}
              onPress={() => void submitForm()}
            />
            {deletion && (
              <Button
                label={deletion.confirmLabel}
                variant="plain"
                color="danger"
                compact
                disabled={isPending}
                onPress={() => setPrompt('delete')}
              />
            )}
          </>
        }
      >
        <FormProvider {...form}>{children}</FormProvider>
      </Sheet>
      {prompt === 'discard' && (
        <ConfirmationSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onClose={closePrompt}
        />
      )}
      {prompt === 'delete' && deletion && (
        <ConfirmationSheet
          {...deletion}
          onConfirm={async () => {
            await deletion.onConfirm();
            onClose();
          }}
          onClose={closePrompt}
        />
      )}
    </>
  );
}
