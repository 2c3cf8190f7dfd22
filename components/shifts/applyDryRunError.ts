import type { Form } from '@/hooks/useForm';
import { getApiFailure } from '@/utils/apiFailure';
import { describeShiftFailure } from '@/utils/shifts';

/** Returns `form` with the refusal of a dry run shown where a refused submission would be. */
export function applyDryRunError<Values extends object>(
  form: Form<Values>,
  error: unknown,
): Form<Values> {
  const failure = getApiFailure(error);
  // A dry run that got no reply says nothing about the values.
  if (!error || failure.isTransient) return form;

  const message = describeShiftFailure(failure);
  const failedFieldName = failure.errors?.find(({ path }) => path in form.values)?.path;
  if (!failedFieldName) return { ...form, failureMessage: form.failureMessage ?? message };

  return {
    ...form,
    getFieldProps: (name) => {
      const fieldProps = form.getFieldProps(name);
      return name === failedFieldName
        ? { ...fieldProps, error: fieldProps.error ?? message }
        : fieldProps;
    },
  };
}
