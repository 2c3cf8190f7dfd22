import { getIn, useFormik, yupToFormErrors } from 'formik';
import { useRef, useState } from 'react';
import type { AnyObjectSchema, ValidationError } from 'yup';

import { getApiFailure, getFailureMessage, type ApiFailure } from '@/utils/apiFailure';
import { t, type MessageKey } from '@/utils/locale';

interface FormOptions<Values> {
  initialValues: Values;
  /** Its messages are locale keys. */
  schema: AnyObjectSchema;
  /** A rejection is shown beside the field that it names, or else as `failureMessage`. */
  onSubmit: (values: Values) => Promise<unknown> | void;
  /** Replaces the standard text for the failures for which it returns a string. */
  describeFailure?: (failure: ApiFailure) => string | undefined;
}

interface FieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChange: (value: Value) => void;
}

export interface Form<Values> {
  values: Values;
  isSubmitting: boolean;
  /** False during and after a successful submission, so that `onSubmit` can leave the screen. */
  hasUnsavedChanges: boolean;
  failureMessage: string | undefined;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
  /** Changes several fields at once. Separate changes would each be validated without the others. */
  changeValues: (changes: Partial<Values>) => void;
  submitForm: () => void;
}

/** Formik with Yup validation, translated messages and server errors beside their fields. */
export function useForm<Values extends object>({
  initialValues,
  schema,
  onSubmit,
  describeFailure,
}: FormOptions<Values>): Form<Values> {
  const [failure, setFailure] = useState<ApiFailure>();
  const isSubmissionPending = useRef(false);

  const formik = useFormik({
    initialValues,
    // Formik's `validationSchema` option would convert empty strings to undefined first.
    validate: (values) =>
      schema.validate(values, { abortEarly: false }).then(
        () => ({}),
        (error: ValidationError) => yupToFormErrors(error),
      ),
    onSubmit: async (values, { resetForm }) => {
      setFailure(undefined);
      try {
        await onSubmit(values);
        resetForm({ values });
      } catch (error) {
        setFailure(getApiFailure(error));
      }
    },
  });

  const failureText = failure && (describeFailure?.(failure) ?? getFailureMessage(failure));
  const failedFieldName = failure?.errors?.find(({ path }) => path in initialValues)?.path;

  function getFieldError(name: string): string | undefined {
    const messageKey = getIn(formik.errors, name) as MessageKey | undefined;
    if (messageKey && formik.submitCount > 0) return t(messageKey);
    return name === failedFieldName ? failureText : undefined;
  }

  return {
    values: formik.values,
    isSubmitting: formik.isSubmitting,
    hasUnsavedChanges: formik.dirty && !formik.isSubmitting,
    failureMessage: failedFieldName ? undefined : failureText,
    getFieldProps: (name) => ({
      value: formik.values[name],
      error: getFieldError(name),
      onChange: (value) => {
        setFailure(undefined);
        void formik.setFieldValue(name, value);
      },
    }),
    changeValues: (changes) => {
      setFailure(undefined);
      void formik.setValues({ ...formik.values, ...changes });
    },
    submitForm: () => {
      // A second tap can arrive before `isSubmitting` has rendered.
      if (isSubmissionPending.current) return;
      isSubmissionPending.current = true;
      void formik.submitForm().finally(() => (isSubmissionPending.current = false));
    },
  };
}
