import type {ErrorCode, SeenFields} from '@wdm/domain';
import type {FormikValues} from 'formik';
import type {z} from 'zod';
import {toast} from '../../components/common';
import {useForm} from '../../components/form';
import {useStrings} from '../../i18n';
import {errorText} from '../../i18n/errorText';
import {ApiError} from '../../services/ApiError';

/** For the mutations of a record's form, which shows their failures itself. */
export const QUIET = {onError: () => undefined};

interface RecordFormOptions<Values, Schema extends z.ZodType<object>, Saved> {
  schema: Schema;
  initialValues: Values;
  toInput?: (values: Values) => unknown;
  /** The input carries `was`, by which the server keeps what somebody else has changed meanwhile. */
  save: (input: z.output<Schema> & {was: SeenFields}) => Promise<Saved>;
  /** The field that each of the server's refusals is about. */
  refusals?: Partial<Record<ErrorCode, keyof Values & string>>;
  onSaved: (saved: Saved) => void;
}

/** A form that saves one record, and shows a refusal beside the field that caused it. */
export function useRecordForm<Values extends FormikValues, Schema extends z.ZodType<object>, Saved>({
  save,
  refusals = {},
  onSaved,
  ...options
}: RecordFormOptions<Values, Schema, Saved>) {
  const t = useStrings('common');
  async function onSubmit(input: z.output<Schema>, was: SeenFields): Promise<void> {
    try {
      const saved = await save({...input, was});
      toast.success(t('saved'));
      onSaved(saved);
    } catch (error) {
      const field = error instanceof ApiError && refusals[error.code as ErrorCode];
      if (field) form.setFieldError(field, errorText(error));
      else toast.error(errorText(error));
      if (error instanceof ApiError) throw error;
    }
  }
  const form = useForm({...options, onSubmit});
  return form;
}
