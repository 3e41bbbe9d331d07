import { toFieldProblems, type FieldProblem } from '@remanso/core/refusals';
import { useMutation } from '@tanstack/react-query';
import {
  set,
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { ApiError } from '@/lib/api/api-error';
import { loadContracts, type Contracts } from '@/lib/contracts';
import { Field, type FieldProps } from './field';
import { Checkbox } from './toggles';

interface FormOptions<Values> {
  /** Picks the schema from `core/`, so that the form and the server share one set of rules. */
  contract(contracts: Contracts): ZodType<Values>;
  initial: NoInfer<DefaultValues<Values>>;
  onSubmit(values: NoInfer<Values>): Promise<unknown>;
}

/** A form whose problems, from the contract or from the server, appear on their fields. Others are its `failure`. */
export function useContractForm<Values extends FieldValues>({
  contract,
  initial,
  onSubmit,
}: FormOptions<Values>) {
  const form = useForm<Values>({
    defaultValues: initial,
    async resolver(values) {
      const result = contract(await loadContracts()).safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors = {};
      for (const [name, type] of Object.entries(toFieldProblems(result.error.issues)))
        set(errors, name, { type });
      return { values: {}, errors };
    },
  });

  const submission = useMutation({
    mutationFn: () =>
      form
        .handleSubmit(onSubmit)()
        .catch((error: unknown) => {
          const refused = Object.entries(error instanceof ApiError ? error.fields : {}) as [
            Path<Values>,
            FieldProblem,
          ][];
          const shown = refused.filter(([name]) => form.getValues(name) !== undefined);
          if (shown.length === 0) throw error;
          for (const [name, type] of shown) form.setError(name, { type });
        }),
  });

  const submit = () => {
    if (!submission.isPending) submission.mutate();
  };
  return { ...form, submit, isBusy: submission.isPending, failure: submission.error };
}

export interface Bound<Values extends FieldValues, Name extends Path<Values> = Path<Values>> {
  control: Control<Values>;
  name: Name;
}

/** One field's value, with its problem in the member's language. */
export function useBoundField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
}: Bound<Values, Name>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problem = fieldState.error?.type as FieldProblem | undefined;
  return { ...field, error: problem && t(`problems.fields.${problem}`) };
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Bound<Values> & FieldProps) {
  const { ref, value, onChange, error } = useBoundField({ control, name });
  return <Field ref={ref} value={value} onChangeText={onChange} error={error} {...props} />;
}

export function FormCheckbox<Values extends FieldValues>({
  label,
  ...bound
}: Bound<Values> & { label: string }) {
  const { value, onChange, error } = useBoundField(bound);
  return <Checkbox label={label} isOn={value} onChange={onChange} error={error} />;
}
