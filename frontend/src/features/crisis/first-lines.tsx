import { firstLinesFor } from '@remanso/core/hotlines';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCountryNames } from '@/i18n/countries';
import { useHotlines } from '@/lib/content/use-hotlines';
import { joinFacts } from '@/lib/join-facts';
import { useSettings } from '@/store/settings';
import { CHANNEL_ICONS, useLineWords } from './line-words';
import { useDial } from './use-dial';

/** The best hotline for this member and their emergency number, each one tap from dialling. */
export function FirstLines({ look }: { look: 'red' | 'action' }) {
  const { t } = useTranslation();
  const { country, language } = useSettings();
  const countryName = useCountryNames()[country ?? ''];
  const { dial, fallback } = useDial();
  const wordsFor = useLineWords();
  const { hotline, emergency } = firstLinesFor(useHotlines(), country, language);

  const first = hotline ?? emergency;
  if (!first) {
    return (
      <Text variant="small" tone="soft" className="pb-2">
        {t('crisis.generalAdvice')}
      </Text>
    );
  }
  const { name, action, region, hours, menu } = wordsFor(first);
  return (
    <View>
      <Text variant="small" tone="muted" className="pb-2">
        {joinFacts(name, region ?? countryName, hours, menu)}
      </Text>
      <Button look={look} icon={CHANNEL_ICONS[first.channel]} label={action} onPress={() => dial(first)} />
      {hotline && emergency && (
        <Touchable onPress={() => dial(emergency)} className="-mb-1 min-h-11 justify-center">
          <Text variant="label" tone="problem" className="text-center underline">
            {t('crisis.card.emergency', { phone: emergency.phone })}
          </Text>
        </Touchable>
      )}
      {fallback}
    </View>
  );
}
