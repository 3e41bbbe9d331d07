import type { ContentKind } from '@remanso/core/content';
import type { KeptItem } from '@remanso/core/contracts';
import { differs } from '@remanso/core/differences';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldError } from '@/components/field';
import { LeaveGuard } from '@/components/leave-guard';
import { FailureNotice, Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { formatMoment } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import { Fields } from '../fields/fields';
import { ConfirmedButton } from './confirmed-button';
import { ConflictSheet } from './conflict-sheet';
import { FORMS } from './forms';
import { useEditor } from './use-editor';

// These two watch the form by themselves, so that a keystroke does not draw all of it again.
function UnsavedGuard({ control, clean, isDone }: { control: Control; clean: object; isDone: boolean }) {
  return <LeaveGuard when={differs(clean, useWatch({ control })) && !isDone} />;
}

function ProblemsNote({ control }: { control: Control }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  return Object.keys(errors).length > 0 && <FieldError message={t('admin.hasProblems')} />;
}

function VerifiedNotice({ at, by }: NonNullable<KeptItem['verification']>) {
  const { t } = useTranslation();
  const date = formatMoment(useLanguage(), 'date', new Date(at));
  const alias = by ?? t('admin.history.deletedAccount');
  return <Notice tone="calm" icon="shield-checkmark" message={t('admin.verification.by', { date, alias })} />;
}

export function ItemForm({ kind, opened }: { kind: ContentKind; opened?: KeptItem }) {
  const { t } = useTranslation();
  const { form, kept, clean, conflict, isDone, ...editor } = useEditor(kind, opened);
  const isBusy = form.isBusy || isDone;
  useEffect(() => {
    if (isDone) router.dismissTo(`/admin/${kind}`);
  }, [isDone, kind]);

  return (
    <Screen
      isWide
      title={t(`admin.kinds.${kind}.one`)}
      footer={
        <>
          <FailureNotice error={form.failure} />
          <ProblemsNote control={form.control} />
          <View className="flex-row flex-wrap gap-2 md:self-end">
            {kind === 'therapists' && !kept?.verification && (
              <Button
                look="quiet"
                icon="shield-checkmark-outline"
                label={t('admin.verification.verify')}
                disabled={isBusy}
                onPress={editor.saveAndVerify}
                className="grow"
              />
            )}
            <Button
              label={t('common.save')}
              isBusy={isBusy}
              onPress={editor.save}
              className="grow md:min-w-56"
            />
          </View>
        </>
      }
    >
      {kept?.verification ? (
        <VerifiedNotice {...kept.verification} />
      ) : (
        <Notice message={t(`admin.guidance.${kind}`)} />
      )}
      {FORMS[kind].cards.map((specs) => (
        <Card key={specs[0]?.name}>
          <Fields specs={specs} control={form.control} />
        </Card>
      ))}
      {kept && (
        <View className="gap-2 md:flex-row md:flex-wrap">
          <Button
            look="quiet"
            icon="time-outline"
            label={t('admin.history.title')}
            onPress={() => router.push(`/admin/history?kind=${kind}&itemId=${kept.item.id}`)}
          />
          {kept.verification && (
            <ConfirmedButton
              icon="shield-outline"
              label={t('admin.verification.withdraw')}
              title={t('admin.verification.withdraw')}
              message={t('admin.verification.withdrawMessage')}
              action={() => editor.withdraw(kept)}
            />
          )}
          <ConfirmedButton
            icon="trash-outline"
            label={t('admin.remove.action')}
            title={t('admin.remove.title')}
            message={t('admin.remove.message')}
            action={() => editor.remove(kept)}
          />
        </View>
      )}
      {conflict && <ConflictSheet {...conflict} />}
      <UnsavedGuard control={form.control} clean={clean} isDone={isDone} />
    </Screen>
  );
}
