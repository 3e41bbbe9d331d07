import { inLanguage, type Translatable } from '@remanso/core/languages';
import { useState, type ReactNode } from 'react';
import { get, useFieldArray, useFormState, useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { Button, IconButton } from '@/components/button';
import { FieldError } from '@/components/field';
import { Icon } from '@/components/icon';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useLanguage } from '@/store/settings';
import { missingLanguages, MissingLanguages } from '../missing-languages';
import type { SpecProps } from './field-spec';
import type { Problems } from './use-field';

/** The texts by which a closed row is known: a step's text, a meal's name, a day's meals, or a question. */
const namesIn = (row: FieldValues = {}): Translatable[] =>
  row.meals?.flatMap(namesIn) ?? [row.text ?? row.name ?? row];

interface RowProps extends Pick<SpecProps, 'control' | 'name'> {
  title: string;
  hasProblem: boolean;
  onMoveUp?(): void;
  onMoveDown?(): void;
  onRemove(): void;
  children: ReactNode;
}

/** A filled row starts closed, which keeps a month of meals light to draw and short to scroll. */
function RowCard({ control, name, title, hasProblem, onMoveUp, onMoveDown, onRemove, children }: RowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const row = useWatch({ control, name });
  const preview = namesIn(row)
    .map((text) => inLanguage(text, language).text)
    .filter(Boolean)
    .join(' · ');
  const [isOpen, setIsOpen] = useState(!preview);
  const [isRemoving, setIsRemoving] = useState(false);
  const removeLabel = t('admin.takeOut', { name: title });

  return (
    <View
      role="group"
      aria-label={title}
      className="gap-2 rounded-control border border-line-card p-2 md:p-3"
    >
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-11 flex-row items-center gap-2 px-1"
      >
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="strong">{title}</Text>
            <MissingLanguages languages={missingLanguages(row)} />
            {hasProblem && (
              <Badge tone="problem" icon="alert-circle-outline" label={t('admin.needsFixing')} />
            )}
          </View>
          {preview && !isOpen ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {preview}
            </Text>
          ) : null}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Touchable>
      {isOpen && children}
      {isOpen && (
        <View className="flex-row justify-end gap-1">
          <IconButton
            icon="arrow-up"
            label={t('admin.moveUp', { name: title })}
            disabled={!onMoveUp}
            onPress={onMoveUp}
          />
          <IconButton
            icon="arrow-down"
            label={t('admin.moveDown', { name: title })}
            disabled={!onMoveDown}
            onPress={onMoveDown}
          />
          <IconButton
            icon="trash-outline"
            label={removeLabel}
            onPress={preview ? () => setIsRemoving(true) : onRemove}
          />
        </View>
      )}
      {isRemoving && (
        <ConfirmSheet
          deletes
          title={removeLabel}
          message={preview}
          confirmLabel={t('common.delete')}
          onConfirm={onRemove}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </View>
  );
}

/** Steps, days, meals or questions: rows to add, reorder and remove. `children` draws the fields at a row's path. */
export function RowsEditor({
  spec,
  label,
  control,
  name,
  children,
}: SpecProps<'rows'> & { children(path: string): ReactNode }) {
  const { t } = useTranslation();
  const { fields: rows, append, move, remove } = useFieldArray({ control, name });
  const problems = get(useFormState({ control, name }).errors, name) as Problems | undefined;
  const problem = (problems?.root ?? problems)?.type;

  return (
    <View className="gap-2">
      <Text variant="eyebrow">{label}</Text>
      <FieldError message={problem && t(`problems.fields.${problem}`)} />
      {rows.map(({ id }, index) => (
        <RowCard
          key={id}
          control={control}
          name={`${name}.${index}`}
          title={t(`admin.rows.${spec.name}.one`, { number: index + 1 })}
          hasProblem={Boolean(problems?.[index])}
          onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
          onMoveDown={index < rows.length - 1 ? () => move(index, index + 1) : undefined}
          onRemove={() => remove(index)}
        >
          {children(`${name}.${index}`)}
        </RowCard>
      ))}
      {rows.length < spec.most && (
        <Button
          look="quiet"
          icon="add"
          label={t(`admin.rows.${spec.name}.add`)}
          onPress={() => append(spec.blank(rows), { shouldFocus: false })}
          className="md:self-start"
        />
      )}
    </View>
  );
}
