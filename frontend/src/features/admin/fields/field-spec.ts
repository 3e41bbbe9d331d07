import type { Control, FieldValues } from 'react-hook-form';
import type { FieldName, RowsName } from '../wording';

export type Range = readonly [least: number, most: number];

/** How a form draws one field. Its rules are the contract's. */
export type FieldSpec =
  | {
      type: 'text';
      name: FieldName;
      keys?: 'link' | 'phone' | 'code';
      example?: string;
      isOptional?: boolean;
    }
  | { type: 'paragraph'; name: FieldName; limit: number }
  | { type: 'number'; name: FieldName; range?: Range }
  | { type: 'lines'; name: FieldName }
  | { type: 'translatable'; name: FieldName; limit: number; isOptional?: boolean; isWholeRow?: boolean }
  | { type: 'choice'; name: FieldName; options: readonly string[] }
  | { type: 'choices'; name: FieldName; options: readonly string[] }
  | { type: 'country'; name: FieldName }
  | { type: 'countries'; name: FieldName }
  | { type: 'switch'; name: FieldName }
  | { type: 'confirmation'; name: FieldName }
  | { type: 'optionalGroup'; name: FieldName; fields: FieldSpec[]; blank: object }
  | {
      type: 'rows';
      name: RowsName;
      fields: FieldSpec[];
      most: number;
      /** The row to add after these. */
      blank(rows: FieldValues[]): object;
    };

export interface SpecProps<Type extends FieldSpec['type'] = FieldSpec['type']> {
  spec: Extract<FieldSpec, { type: Type }>;
  label: string;
  control: Control;
  /** The field's whole path in the form. */
  name: string;
}
