import { COMPANION_LIMITS } from '@remanso/core/companion';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormField, useContractForm } from '@/components/form';
import { FailureNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { deleteConversation, renameConversation, type Conversation } from '../history/conversations';

interface EditProps {
  conversation: Conversation;
  onDone(): void;
}

export function RenameForm({ conversation, onDone }: EditProps) {
  const { t } = useTranslation();
  const form = useContractForm({
    contract: ({ conversationTitle }) => conversationTitle,
    initial: { title: conversation.content?.title ?? '' },
    onSubmit: ({ title }) => renameConversation(conversation, title).then(onDone),
  });
  return (
    <>
      <FormField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="title"
        label={t('companion.conversations.name')}
        limit={COMPANION_LIMITS.title}
        onSubmitEditing={form.submit}
      />
      <FailureNotice error={form.failure} />
      <Button label={t('common.save')} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );
}

export function DeleteForm({ conversation, onDone }: EditProps) {
  const { t } = useTranslation();
  const removal = useMutation({ mutationFn: () => deleteConversation(conversation.id), onSuccess: onDone });
  return (
    <>
      {conversation.content && <Text variant="strong">{conversation.content.title}</Text>}
      <Text tone="soft">{t('companion.conversations.deleteDetail')}</Text>
      <FailureNotice error={removal.error} />
      <Button
        look="red"
        label={t('common.delete')}
        isBusy={removal.isPending}
        onPress={() => removal.mutate()}
      />
    </>
  );
}
