import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { Notice } from '@/components/notice';

/** Why nothing can be sent today, and what is still there. */
export function ClosedNotice({ reason }: { reason: 'limit' | 'off' }) {
  const { t } = useTranslation();
  return (
    <Notice icon="moon-outline" message={t(`companion.${reason}`)}>
      <Chip
        icon="leaf-outline"
        label={t('companion.toExercises')}
        onPress={() => router.navigate('/exercises')}
      />
    </Notice>
  );
}
