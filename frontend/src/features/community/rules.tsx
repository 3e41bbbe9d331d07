import { COMMUNITY_LIMITS } from '@remanso/core/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Icon } from '@/components/icon';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useStanding } from './use-standing';

const RULES = [
  ['kind', 'heart-outline'],
  ['anonymous', 'eye-off-outline'],
  ['safe', 'shield-checkmark-outline'],
  ['honest', 'flag-outline'],
] as const;

export function Rules() {
  const { t } = useTranslation();
  const email = useStanding().data?.contactEmail;
  return (
    <>
      {RULES.map(([rule, icon]) => (
        <View key={rule} className="flex-row items-center gap-3">
          <Icon name={icon} size={22} tone="accent" />
          <Text className="flex-1">{t(`community.rules.${rule}`)}</Text>
        </View>
      ))}
      <Text variant="small" tone="muted">
        {t('community.rules.limits', { ...COMMUNITY_LIMITS })}
      </Text>
      {email ? (
        <Text selectable variant="label" tone="soft">
          {t('community.rules.contact', { email })}
        </Text>
      ) : null}
    </>
  );
}

export function RulesButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('community.rules.title');
  return (
    <>
      <IconButton icon="information-circle-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Rules />
        </Sheet>
      )}
    </>
  );
}
