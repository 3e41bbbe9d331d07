import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Input } from '@/components/field';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { prepareRiskCheck } from '@/lib/risk';
import { BodyPicker } from './body-picker';
import { SearchResults } from './search-results';

export function BiodecodingScreen() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  useEffect(prepareRiskCheck, []);
  return (
    <Screen title={t('biodecoding.title')}>
      <View className="mt-0.5 justify-center">
        <Input
          aria-label={t('biodecoding.search')}
          placeholder={t('biodecoding.searchHint')}
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
          className="pr-12"
        />
        {text ? (
          <IconButton
            label={t('biodecoding.clearSearch')}
            icon="close"
            onPress={() => setText('')}
            className="absolute right-1"
          />
        ) : null}
      </View>
      {text.trim() ? (
        <SearchResults text={text} onClear={() => setText('')} />
      ) : (
        <>
          <Text variant="small" tone="muted" className="text-center">
            {t('biodecoding.inShort')}
          </Text>
          <BodyPicker onPick={(area) => router.push(`/biodecoding/area/${area}`)} />
        </>
      )}
      <Notice message={t('biodecoding.unproven')} />
    </Screen>
  );
}
