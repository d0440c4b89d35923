import {toTypedNumber, type SeenFields} from '@wdm/domain';
import {getIn, setIn, useFormik, type FormikErrors, type FormikValues} from 'formik';
import {useEffect, useRef} from 'react';
import type {z} from 'zod';
import {currentLocale, translate} from '../../i18n';
import {errorText, fieldErrorText} from '../../i18n/errorText';
import {ApiError} from '../../services/ApiError';
import {toast} from '../common';
import {revealFirstError} from '../common/FormScroll';
import type {FieldBinding} from './Field';

interface FormOptions<Values, Schema extends z.ZodType> {
  /** Usually the route's own body schema, so that form and server apply the same rules. */
  schema: Schema;
  initialValues: Values;
  /** Shapes the values for the schema, such as `''` to `null`. Keep the field names, so that errors find their fields. */
  toInput?: (values: Values) => unknown;
  /**
   * Return the promise of `mutateAsync`: the form is busy until it settles, and keeps its values if it fails.
   * A form that edits a record sends `was` along, so that it undoes nobody's change.
   */
  onSubmit: (input: z.output<Schema>, was: SeenFields) => unknown;
}

function conflictText(name: string, theirs: unknown): string {
  const isReadable =
    (typeof theirs === 'string' && theirs !== '' && !name.endsWith('Id')) || typeof theirs === 'number';
  if (!isReadable) return translate('forms', 'changed');
  const text = String(theirs);
  return translate('forms', 'changedTo', {
    value: /^\d+\.\d+$/.test(text) ? toTypedNumber(text, currentLocale()) : text,
  });
}

export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  toInput = values => values,
  onSubmit,
}: FormOptions<Values, Schema>) {
  // Other people's values that this form has shown since it opened, and may therefore replace.
  const shown = useRef<{since: Values; fields: SeenFields} | null>(null);

  function seenFields(opened: Values): SeenFields {
    const input = toInput(opened);
    const theirs = shown.current?.since === opened ? shown.current.fields : {};
    return {...((schema.safeParse(input).data ?? input) as SeenFields), ...theirs};
  }

  function showConflict({params}: ApiError, was: SeenFields): void {
    const theirs: SeenFields = JSON.parse(String(params.current));
    shown.current = {since: formik.initialValues, fields: {...was, ...theirs}};
    for (const [name, value] of Object.entries(theirs)) formik.setFieldError(name, conflictText(name, value));
  }

  async function send(values: Values): Promise<void> {
    const was = seenFields(formik.initialValues);
    try {
      await onSubmit(schema.parse(toInput(values)), was);
    } catch (error) {
      // The mutation has already shown its own failure.
      if (!(error instanceof ApiError)) toast.error(errorText(error));
      else if (error.code === 'edit_conflict') showConflict(error, was);
    }
  }

  const formik = useFormik<Values>({
    initialValues,
    validate: values =>
      (schema.safeParse(toInput(values)).error?.issues ?? []).reduceRight<FormikErrors<Values>>(
        (found, issue) => setIn(found, issue.path.join('.') || 'form', fieldErrorText(issue.message)),
        {},
      ),
    onSubmit: send,
  });

  const finishedSaves = formik.isSubmitting ? 0 : formik.submitCount;
  useEffect(() => {
    if (finishedSaves > 0) revealFirstError();
  }, [finishedSaves]);

  /** Nested names are dotted, as in `lines.0.qty`. */
  function errorOf(name: string): string | undefined {
    const error: unknown = getIn(formik.errors, name);
    const seen = formik.submitCount > 0 || getIn(formik.touched, name);
    return seen && typeof error === 'string' ? error : undefined;
  }

  function field<Name extends keyof Values & string>(name: Name): FieldBinding<Values[Name]>;
  function field(name: `${string}.${string}`): FieldBinding<string>;
  function field<Value>(name: string): FieldBinding<Value> {
    const value: Value = getIn(formik.values, name);
    return {
      value,
      onChange: next => formik.setFieldValue(name, next),
      // Passing through an empty field is no mistake yet.
      onBlur: () => value !== '' && formik.setFieldTouched(name, true, false),
      error: errorOf(name),
    };
  }

  return {...formik, field, errorOf, submit: () => formik.isSubmitting || formik.handleSubmit()};
}
