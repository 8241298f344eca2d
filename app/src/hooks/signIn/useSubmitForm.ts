import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

interface SubmitForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  'control' | 'setFocus'
> {
  /** Validates the fields and submits them, unless a submission is in progress. */
  submitForm(): void;
  isSubmitting: boolean;
  /** The rejection of the last submission. */
  submitError: unknown;
}

/** Not a mutation, because the query cache would keep the password among its variables. */
export function useSubmitForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  onSubmit: (values: Values) => Promise<void>,
): SubmitForm<Values> {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const { control, setFocus, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting } = formState;
  return {
    control,
    setFocus,
    isSubmitting,
    submitError,
    submitForm() {
      if (isSubmitting) return;
      setSubmitError(null);
      handleSubmit((values) => onSubmit(values))().catch(setSubmitError);
    },
  };
}
