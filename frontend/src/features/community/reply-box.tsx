import { COMMUNITY_LIMITS } from '@remanso/core/community';
import type { PostedItem, StoryReplyRequest } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { Counter, FieldError } from '@/components/field';
import { useBoundField } from '@/components/form';
import { MessageBox } from '@/components/message-box';
import { ApiError } from '@/lib/api/api-error';
import type { Kept } from '@/lib/kept-values';
import { ComposerStatus } from './composer-status';
import { QuestionSheet } from './question-sheet';
import { useComposer } from './use-composer';
import { storyPath } from './use-posts';

interface ReplyBoxProps {
  storyId: string;
  /** False once the story is hidden or deleted. A reply that was begun stays in view. */
  takesReplies: boolean;
  draft: Kept<StoryReplyRequest>;
  onPosted(reply: PostedItem): void;
  onRisk(): void;
}

export function ReplyBox({ storyId, takesReplies, ...options }: ReplyBoxProps) {
  const { t } = useTranslation();
  const { form, send, canSend, question, isUnkept, standing } = useComposer({
    path: `${storyPath(storyId)}/replies`,
    contract: (contracts) => contracts.storyReplyRequest,
    ...options,
  });
  const { value, onChange, error } = useBoundField({ control: form.control, name: 'body' });
  if (!takesReplies && !value) return null;

  const closed = (standing?.isSuspended && 'suspended') || (!takesReplies && 'replies_closed');
  return (
    <>
      <ComposerStatus failure={closed ? new ApiError(closed) : form.failure} isUnkept={isUnkept} />
      <FieldError message={error} />
      <MessageBox
        label={t('community.thread.placeholder')}
        value={value}
        onChangeText={onChange}
        readOnly={form.isBusy}
        canSend={canSend && takesReplies && value.trim() !== ''}
        isSending={form.isBusy}
        onSend={send}
      />
      {value ? <Counter text={value} limit={COMMUNITY_LIMITS.reply} /> : null}
      <QuestionSheet isReply question={question} />
    </>
  );
}
