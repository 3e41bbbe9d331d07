import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { pagingProps } from '@/components/paging';
import { Sheet } from '@/components/sheet';
import { EmptyState, Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { formatMoment } from '@/lib/dates';
import { useRecordPages } from '@/lib/records/use-records';
import { useLanguage } from '@/store/settings';
import type { Conversation } from '../history/conversations';
import { DeleteForm, RenameForm } from './edit-conversation';

type Edit = 'rename' | 'delete';

interface ItemProps {
  conversation: Conversation;
  isOpen: boolean;
  onOpen(): void;
  onEdit(edit: Edit): void;
}

function ConversationItem({ conversation, isOpen, onOpen, onEdit }: ItemProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const title =
    conversation.state === 'open' ? conversation.content.title : t(`common.sealed.${conversation.state}`);
  const look = isOpen ? 'border-line-input bg-raised-2' : 'border-line-card bg-card';
  return (
    <View className={`flex-row items-center rounded-card border pr-1 ${look}`}>
      <Touchable aria-current={isOpen} onPress={onOpen} className="flex-1 py-3 pl-4">
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {formatMoment(language, 'dateAndTime', new Date(conversation.at))}
        </Text>
      </Touchable>
      <IconButton
        icon="pencil-outline"
        disabled={conversation.state !== 'open'}
        label={t('companion.conversations.renameThis', { title })}
        onPress={() => onEdit('rename')}
      />
      <IconButton
        icon="trash-outline"
        label={t('companion.conversations.deleteThis', { title })}
        onPress={() => onEdit('delete')}
      />
    </View>
  );
}

interface ConversationsProps {
  openId: string | null | undefined;
  /** Null asks for a new conversation. */
  onOpen(id: string | null): void;
  onClose(): void;
}

export function ConversationsSheet({ openId, onOpen, onClose }: ConversationsProps) {
  const { t } = useTranslation();
  const pages = useRecordPages('conversation');
  const [editing, setEditing] = useState<{ edit: Edit; conversation: Conversation }>();
  const open = (id: string | null) => {
    onOpen(id);
    onClose();
  };

  // One sheet changes its content, since iOS cannot present a modal while another is leaving.
  if (editing) {
    const Form = editing.edit === 'rename' ? RenameForm : DeleteForm;
    return (
      <Sheet title={t(`companion.conversations.${editing.edit}`)} onClose={onClose}>
        <Form conversation={editing.conversation} onDone={() => setEditing(undefined)} />
        <Button look="quiet" label={t('common.cancel')} onPress={() => setEditing(undefined)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('companion.conversations.title')} scrolls={false} onClose={onClose}>
      <Button icon="add" label={t('companion.conversations.start')} onPress={() => open(null)} />
      <Loaded query={pages}>
        {(conversations) => (
          <FlatList
            data={conversations}
            contentContainerClassName="grow gap-2 pb-4"
            {...pagingProps(pages)}
            ListEmptyComponent={
              <EmptyState
                icon="chatbubbles-outline"
                title={t('companion.conversations.none')}
                detail={t('companion.conversations.noneDetail')}
              />
            }
            renderItem={({ item: conversation }) => (
              <ConversationItem
                conversation={conversation}
                isOpen={conversation.id === openId}
                onOpen={() => open(conversation.id)}
                onEdit={(edit) => setEditing({ edit, conversation })}
              />
            )}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
