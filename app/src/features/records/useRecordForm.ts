import type {ErrorCode} from '@wdm/domain';
import type {FormikValues} from 'formik';
import type {z} from 'zod';
import {toast} from '../../components/common';
import {useForm} from '../../components/form';
import {useStrings} from '../../i18n';
import {errorText} from '../../i18n/errorText';
import {ApiError} from '../../services/ApiError';

/** For the mutations of a record's form, which shows their failures itself. */
export const QUIET = {onError: () => undefined};

interface RecordFormOptions<Values, Schema extends z.ZodType, Saved> {
  schema: Schema;
  initialValues: Values;
  toInput?: (values: Values) => unknown;
  save: (input: z.output<Schema>) => Promise<Saved>;
  /** The field that each of the server's refusals is about. */
  refusals?: Partial<Record<ErrorCode, keyof Values & string>>;
  onSaved: (saved: Saved) => void;
}

/** A form that saves one record, and shows a refusal beside the field that caused it. */
export function useRecordForm<Values extends FormikValues, Schema extends z.ZodType, Saved>({
  save,
  refusals = {},
  onSaved,
  ...options
}: RecordFormOptions<Values, Schema, Saved>) {
  const t = useStrings('common');
  async function onSubmit(input: z.output<Schema>): Promise<void> {
    try {
      const saved = await save(input);
      toast.success(t('saved'));
      onSaved(saved);
    } catch (error) {
      const field = error instanceof ApiError && refusals[error.code as ErrorCode];
      if (field) form.setFieldError(field, errorText(error));
      else toast.error(errorText(error));
    }
  }
  const form = useForm({...options, onSubmit});
  return form;
}
