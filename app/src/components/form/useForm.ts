import {getIn, setIn, useFormik, type FormikErrors, type FormikValues} from 'formik';
import type {z} from 'zod';
import {errorText, fieldErrorText} from '../../i18n/errorText';
import {ApiError} from '../../services/ApiError';
import {toast} from '../common';
import type {FieldBinding} from './Field';

interface FormOptions<Values, Schema extends z.ZodType> {
  /** Usually the route's own body schema, so that form and server apply the same rules. */
  schema: Schema;
  initialValues: Values;
  /** Shapes the values for the schema, such as `''` to `null`. Keep the field names, so that errors find their fields. */
  toInput?: (values: Values) => unknown;
  /** Return the promise of `mutateAsync`: the form is busy until it settles, and keeps its values if it fails. */
  onSubmit: (input: z.output<Schema>) => unknown;
}

export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
  schema,
  initialValues,
  toInput = values => values,
  onSubmit,
}: FormOptions<Values, Schema>) {
  const formik = useFormik<Values>({
    initialValues,
    validate: values =>
      (schema.safeParse(toInput(values)).error?.issues ?? []).reduceRight<FormikErrors<Values>>(
        (found, issue) => setIn(found, issue.path.join('.') || 'form', fieldErrorText(issue.message)),
        {},
      ),
    onSubmit: async values => {
      try {
        await onSubmit(schema.parse(toInput(values)));
      } catch (error) {
        // The mutation has already shown its own failure.
        if (!(error instanceof ApiError)) toast.error(errorText(error));
      }
    },
  });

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
