import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';

const openPicker = () => router.dismissTo('/biodecoding');

export function NothingHere({ title, onBrowse = openPicker }: { title: string; onBrowse?: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState icon="body-outline" title={title} detail={t('biodecoding.noMatch.detail')}>
      <Button look="quiet" label={t('biodecoding.noMatch.browse')} onPress={onBrowse} />
    </EmptyState>
  );
}
