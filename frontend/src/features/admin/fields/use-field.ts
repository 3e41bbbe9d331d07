import type { FieldProblem } from '@remanso/core/refusals';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SpecProps } from './field-spec';

export type Problems = { type?: FieldProblem } & Record<string, { type?: FieldProblem } | undefined>;

/** A field whose value may have parts, such as languages or lines, each with a problem of its own. */
export function useField({ control, name }: Pick<SpecProps, 'control' | 'name'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const problems = (fieldState.error ?? {}) as Problems;
  const word = (problem?: FieldProblem) => problem && t(`problems.fields.${problem}`);
  const errorIn = (part: string) => word(problems[part]?.type);
  return {
    ...field,
    errorIn,
    error: word(problems.type) ?? Object.keys(problems).map(errorIn).find(Boolean),
  };
}
