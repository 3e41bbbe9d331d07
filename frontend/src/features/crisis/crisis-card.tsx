import { firstLinesFor } from '@remanso/core/hotlines';
import { inLanguage } from '@remanso/core/languages';
import { STARTER_HOTLINES } from '@remanso/core/starter/hotlines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { openCrisis } from '@/components/help-now';
import { Text } from '@/components/text';
import { useSettings } from '@/store/settings';
import { dial } from './dial';

/** Offered inline wherever a member's words show risk. It never blocks or covers them. */
export function CrisisCard({ quiet }: { quiet?: boolean }) {
  const { t } = useTranslation();
  const { country, language } = useSettings();
  const { hotline, emergency } = firstLinesFor(STARTER_HOTLINES, country, language);
  const about = [hotline?.name, hotline?.hours].flatMap((part) =>
    part ? inLanguage(part, language).text : [],
  );
  return (
    <View
      role="alert"
      className={`gap-2 rounded-card border bg-card p-4 ${quiet ? 'border-line-input' : 'border-help-soft'}`}
    >
      <Text variant="strong">{t('crisis.card.title')}</Text>
      {hotline && (
        <Text variant="small" tone="muted">
          {about.join(' · ')}
        </Text>
      )}
      {hotline && (
        <Button
          look="red"
          icon="call"
          label={t('crisis.call', { phone: hotline.phone })}
          onPress={() => dial(hotline)}
        />
      )}
      {emergency && (
        <Button
          look="quiet"
          label={t('crisis.card.emergency', { phone: emergency.phone })}
          onPress={() => dial(emergency)}
        />
      )}
      <Button look="quiet" label={t('crisis.card.more')} onPress={openCrisis} />
    </View>
  );
}
