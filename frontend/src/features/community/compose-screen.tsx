import { COMMUNITY_LIMITS, TOPICS } from '@remanso/core/community';
import type { PostedItem, StoryRequest } from '@remanso/core/contracts';
import { LANGUAGES } from '@remanso/core/languages';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { ChipChoice } from '@/components/chip';
import { FieldError } from '@/components/field';
import { FormField, useBoundField } from '@/components/form';
import { LANGUAGE_NAMES } from '@/components/language-choice';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Loading } from '@/components/states';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { useKept, type Kept } from '@/lib/kept-values';
import { useProfile } from '@/store/session';
import { ComposerStatus } from './composer-status';
import { CareOffer, SuspensionNotice } from './notices';
import { QuestionSheet } from './question-sheet';
import { useComposer } from './use-composer';
import { refreshCommunity, rememberStory } from './use-posts';

function StoryForm({ draft, onPosted }: { draft: Kept<StoryRequest>; onPosted(story: PostedItem): void }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const params = useLocalSearchParams();
  const scroller = useRef<ScrollView>(null);
  const [showsRisk, setShowsRisk] = useState(false);
  const { form, send, canSend, question, isUnkept, standing } = useComposer({
    path: '/community/stories',
    contract: (contracts) => contracts.storyRequest,
    draft,
    initial: { topic: TOPICS.find((topic) => topic === params.topic), language: profile.language },
    onPosted,
    onRisk: () => setShowsRisk(true),
  });
  const topic = useBoundField({ control: form.control, name: 'topic' });
  const language = useBoundField({ control: form.control, name: 'language' });

  const footer = (
    <>
      <ComposerStatus failure={form.failure} isUnkept={isUnkept} />
      <Button
        label={t('community.compose.publish')}
        disabled={!canSend}
        isBusy={form.isBusy}
        onPress={send}
      />
    </>
  );
  return (
    <Screen title={t('community.compose.title')} scrolls={false} footer={footer}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2 pb-4">
        {showsRisk && (
          <View onLayout={() => scroller.current?.scrollTo({ y: 0 })}>
            <CrisisCard />
          </View>
        )}
        <SuspensionNotice standing={standing} />
        <FormField
          multiline
          control={form.control}
          name="body"
          label={t('community.compose.body')}
          hint={t('community.compose.hint', { min: COMMUNITY_LIMITS.storyMin, alias: profile.alias })}
          limit={COMMUNITY_LIMITS.story}
          readOnly={form.isBusy}
          style={{ minHeight: 160 }}
        />
        <Text variant="label" tone="soft">
          {t('community.topic')}
        </Text>
        <FieldError message={topic.error} />
        <ChipChoice
          label={t('community.topic')}
          options={TOPICS}
          labelOf={(option) => t(`community.topics.${option}`)}
          value={topic.value}
          onChange={(option) => topic.onChange(option)}
        />
        <Text variant="label" tone="soft" className="pt-2">
          {t('community.compose.language')}
        </Text>
        <ChipChoice
          label={t('community.compose.language')}
          options={LANGUAGES}
          labelOf={(option) => LANGUAGE_NAMES[option]}
          value={language.value}
          onChange={(option) => language.onChange(option)}
        />
      </ScrollView>
      <QuestionSheet question={question} />
    </Screen>
  );
}

const showStory = ({ id }: PostedItem) => router.replace(`/story/${id}`);

export function ComposeScreen() {
  const { t } = useTranslation();
  const draft = useKept<StoryRequest>('community-draft.story');
  const [postedAtRisk, setPostedAtRisk] = useState<PostedItem>();

  const onPosted = (story: PostedItem) => {
    rememberStory(story);
    void refreshCommunity();
    if (story.showsRisk) return setPostedAtRisk(story);
    showToast(t('community.compose.published'));
    showStory(story);
  };

  if (postedAtRisk) {
    return (
      <Screen
        title={t('community.compose.title')}
        footer={<Button look="quiet" label={t('common.continue')} onPress={() => showStory(postedAtRisk)} />}
      >
        <Notice tone="calm" icon="checkmark-circle-outline" message={t('community.compose.published')} />
        <CareOffer isUrgent />
      </Screen>
    );
  }
  if (draft) return <StoryForm draft={draft} onPosted={onPosted} />;
  return (
    <Screen title={t('community.compose.title')}>
      <Loading />
    </Screen>
  );
}
