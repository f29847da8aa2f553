import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type FormState,
  get,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, ISchema } from 'yup';
import { ApiError, isRejection } from '@/api/api-error';
import { getErrorMessage } from '@/api/error-messages';
import { useAsyncAction } from '@/hooks/use-async-action';

interface AppFormOptions<Values extends FieldValues, Result> {
  schema: ISchema<Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** The current record. It overwrites non-dirty fields, so a save reverts no concurrent update. */
  serverValues?: NoInfer<Values>;
  /** Runs after validation. Resolving to false cancels the submission and keeps the values. */
  confirmSubmission?: (values: NoInfer<Values>) => Promise<boolean>;
  onSubmit: (values: NoInfer<Values>) => Promise<Result>;
  /** Runs after `hasUnsavedChanges` is false, so navigation skips the unsaved-changes dialog. */
  onSuccess?: (result: Result) => void;
}

export interface FormSubmission {
  submitForm: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** The message of a form-level error, or of a field error that may be outside the viewport. */
  errorMessage: string | null;
  /** True when the last submission failed without a rejection, so the same values may succeed. */
  canRetry: boolean;
}

export type AppForm<Values extends FieldValues> = FormSubmission & UseFormReturn<Values>;

/** Matches by the last path segment, so the server's `location.town` finds the field `town`. */
export function listInvalidFieldNames<Values extends FieldValues>(
  error: unknown,
  values: Values,
): FieldPath<Values>[] {
  const paths = error instanceof ApiError ? Object.keys(error.fieldErrors) : [];
  return paths
    .map((path) => path.slice(path.lastIndexOf('.') + 1))
    .filter((name): name is FieldPath<Values> => name in values);
}

/** True when no invalid field is a text input, whose focus would scroll its error into view. */
function hasOnlyUnfocusableErrors({ errors }: FormState<FieldValues>): boolean {
  const fieldErrors = Object.values(errors);
  return fieldErrors.length > 0 && !fieldErrors.some((error) => get(error, 'ref.focus'));
}

/** A validated form whose server errors appear at their fields. Pass it to `FormScreen` or `FormSheet`. */
export function useAppForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  serverValues,
  confirmSubmission,
  onSubmit,
  onSuccess,
}: AppFormOptions<Values, Result>): AppForm<Values> {
  const resolver: Resolver<Values> = yupResolver(schema as AnyObjectSchema);
  const methods = useForm({
    resolver,
    defaultValues,
    values: serverValues,
    resetOptions: { keepDirtyValues: serverValues !== undefined },
  });
  const { setError, handleSubmit, formState } = methods;
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [success, setSuccess] = useState<{ result: Result } | null>(null);

  async function submitValues(values: Values): Promise<void> {
    setFailure(null);
    if (confirmSubmission && !(await confirmSubmission(values))) {
      return;
    }
    try {
      setSuccess({ result: await onSubmit(values) });
    } catch (error) {
      const fieldNames = listInvalidFieldNames(error, values);
      fieldNames.forEach((name, index) => {
        setError(name, { message: getErrorMessage(error) }, { shouldFocus: index === 0 });
      });
      setFailure(fieldNames.length === 0 ? { error } : null);
    }
  }

  /** Returns false if `serverValues` reset the form during validation, which cancels the submission. */
  async function attemptSubmission(): Promise<boolean> {
    let isValidated = false;
    await handleSubmit(
      (values) => {
        isValidated = true;
        return submitValues(values);
      },
      () => {
        isValidated = true;
      },
    )();
    return isValidated;
  }

  async function validateAndSubmitForm(): Promise<void> {
    if (!(await attemptSubmission())) {
      await attemptSubmission();
    }
  }

  const { runAction, isPending } = useAsyncAction(validateAndSubmitForm);

  const reportSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) {
      reportSuccess(success.result);
    }
  }, [success]);

  const validationMessage = hasOnlyUnfocusableErrors(formState)
    ? 'Something above still needs your attention.'
    : null;
  return {
    ...methods,
    submitForm: runAction,
    isSubmitting: isPending,
    hasUnsavedChanges: formState.isDirty && !success,
    errorMessage: failure ? getErrorMessage(failure.error) : validationMessage,
    canRetry: failure !== null && !isRejection(failure.error),
  };
}
