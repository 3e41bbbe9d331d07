import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { PostedItem, StoryReplyRequest } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/button';
import { Counter, FieldError, Input } from '@/components/field';
import { useBoundField } from '@/components/form';
import { ApiError } from '@/lib/api/api-error';
import { ComposerStatus } from './composer-status';
import { QuestionSheet } from './question-sheet';
import { useComposer } from './use-composer';
import type { Draft } from './use-draft';
import { storyPath } from './use-posts';

interface ReplyBoxProps {
  storyId: string;
  /** False once the story is hidden or deleted. A reply that was begun stays in view. */
  takesReplies: boolean;
  draft: Draft<StoryReplyRequest>;
  onPosted(reply: PostedItem): void;
  onRisk(): void;
}

export function ReplyBox({ storyId, takesReplies, ...options }: ReplyBoxProps) {
  const { t } = useTranslation();
  const { form, send, canSend, question, isDraftKept, standing } = useComposer({
    path: `${storyPath(storyId)}/replies`,
    contract: (contracts) => contracts.storyReplyRequest,
    ...options,
  });
  const { value, onChange, error } = useBoundField({ control: form.control, name: 'body' });
  if (!takesReplies && !value) return null;

  const closed = (standing?.isSuspended && 'suspended') || (!takesReplies && 'replies_closed');
  return (
    <>
      <ComposerStatus failure={closed ? new ApiError(closed) : form.failure} isDraftKept={isDraftKept} />
      <FieldError message={error} />
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          numberOfLines={value ? 3 : 1}
          aria-label={t('community.thread.placeholder')}
          placeholder={t('community.thread.placeholder')}
          value={value}
          onChangeText={onChange}
          readOnly={form.isBusy}
          className="flex-1"
        />
        <IconButton
          look="action"
          icon="arrow-up"
          label={t('common.send')}
          disabled={!canSend || !takesReplies || !value.trim() || form.isBusy}
          onPress={send}
        />
      </View>
      {value ? <Counter text={value} limit={COMMUNITY_LIMITS.reply} /> : null}
      <QuestionSheet isReply question={question} />
    </>
  );
}
