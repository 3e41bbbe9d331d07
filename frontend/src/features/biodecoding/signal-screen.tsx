import type { BiodecodingEntry } from '@remanso/core/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { useContent } from '@/lib/content/use-content';
import { AreaHeading } from './area-heading';
import { DoctorNote } from './doctor-note';
import { NothingHere } from './nothing-here';

function Reflection({ entry: { bodyArea, signal, theme, questions } }: { entry: BiodecodingEntry }) {
  const { t } = useTranslation();
  const read = useReadContent();
  return (
    <>
      <AreaHeading area={bodyArea} eyebrow={t(`biodecoding.areas.${bodyArea}`)} title={read(signal)} />
      <FallbackLabel texts={[signal, theme, ...questions]} />
      <Notice message={t('biodecoding.unproven')} />
      <Card>
        <Section title={t('biodecoding.theme')}>
          <Text>{read(theme)}</Text>
        </Section>
      </Card>
      <Card>
        <Section title={t('biodecoding.questions')}>
          {questions.map((question, index) => (
            <View key={index} className="border-l-2 border-accent pl-3">
              <Text variant="strong">{read(question)}</Text>
            </View>
          ))}
          <Text variant="small" tone="muted">
            {t('biodecoding.keepWhatFits')}
          </Text>
          <Button
            look="quiet"
            icon="book-outline"
            label={t('biodecoding.write')}
            onPress={() => router.push('/entry')}
          />
        </Section>
      </Card>
      <DoctorNote area={bodyArea} />
    </>
  );
}

export function SignalScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const content = useContent('biodecoding');
  const entry = content.data?.find((known) => known.id === id);
  return (
    <Screen title={t('biodecoding.entry')}>
      <Loaded query={content}>
        {() => (entry ? <Reflection entry={entry} /> : <NothingHere title={t('biodecoding.gone')} />)}
      </Loaded>
    </Screen>
  );
}
