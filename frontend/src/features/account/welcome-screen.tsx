import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { LanguageChoice } from '@/components/language-choice';
import { Pool } from '@/components/pool';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Checkbox } from '@/components/toggles';
import { changeSettings } from '@/store/settings';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const [understands, setUnderstands] = useState(false);
  return (
    <Screen
      title={t('common.appName')}
      onBack={null}
      footer={
        <Button
          label={t('common.continue')}
          disabled={!understands}
          onPress={() => void changeSettings({ hasAcceptedDisclaimer: true })}
        />
      }
    >
      <View className="grow items-center justify-center gap-3">
        <Pool size={128} />
        <Text variant="title" className="text-center">
          {t('account.welcome.tagline')}
        </Text>
        <LanguageChoice onChange={(language) => void changeSettings({ language })} />
      </View>
      <Card className="gap-1">
        <Text variant="small" tone="soft">
          {t('common.disclaimer')}
        </Text>
        <Checkbox label={t('account.welcome.understand')} isOn={understands} onChange={setUnderstands} />
      </Card>
    </Screen>
  );
}
