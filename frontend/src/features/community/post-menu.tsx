import { REPORT_REASONS } from '@remanso/core/community';
import type { CommunityPost } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { FailureNotice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { Loading } from '@/components/states';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
import { api } from '@/lib/api/client';
import { patchPost, refreshCommunity } from './use-posts';

/** Deleting for the author. For anyone else: worry, report or block. */
export function PostMenu({ post, onClose }: { post: CommunityPost; onClose(): void }) {
  const { t } = useTranslation();
  const [isBlocking, setIsBlocking] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: ({ send }: { send(): Promise<void>; done: string }) => send(),
    onSuccess(_answer, { done }) {
      onClose();
      showToast(done);
      void refreshCommunity();
    },
  });
  const { id, alias } = post;
  const path = `/community/items/${id}`;
  const act = (action: string, done: string, body?: object) =>
    mutate({ send: () => api.post(`${path}/${action}`, body), done });
  const erase = async () => {
    await api.delete(path);
    patchPost(id, { status: 'deleted', body: null, alias: null });
  };
  const failure = <FailureNotice error={error} />;

  if (post.isMine) {
    return (
      <ConfirmSheet
        deletes
        title={t(post.storyId ? 'community.menu.deleteReply' : 'community.menu.deleteStory')}
        message={t('community.menu.deleteDetail')}
        confirmLabel={t('common.delete')}
        isBusy={isPending}
        onConfirm={() => mutate({ send: erase, done: t('community.menu.deleted') })}
        onClose={onClose}
      >
        {failure}
      </ConfirmSheet>
    );
  }
  // One sheet for both steps: iOS cannot present a modal while another is closing.
  return (
    <Sheet
      title={isBlocking ? t('community.menu.block', { alias }) : t('community.menu.title')}
      onClose={onClose}
    >
      {failure}
      {isBlocking ? (
        <>
          <Text tone="soft">{t('community.menu.blockDetail')}</Text>
          <Button
            label={t('community.menu.blockConfirm')}
            isBusy={isPending}
            onPress={() => act('block', t('community.menu.blocked', { alias }))}
          />
          <Button look="quiet" label={t('common.cancel')} onPress={onClose} />
        </>
      ) : isPending ? (
        <Loading />
      ) : (
        <>
          <Row
            icon="heart-circle-outline"
            title={t('community.menu.worry')}
            detail={t('community.menu.worryDetail')}
            onPress={() => act('worry', t('community.menu.worrySent'))}
          />
          <Section title={t('community.menu.report')}>
            <View className="flex-row flex-wrap gap-2">
              {REPORT_REASONS.map((reason) => (
                <Chip
                  key={reason}
                  label={t(`community.reasons.${reason}`)}

                  onPress={() => act('report', t('community.menu.reportSent'), { reason })}
                />
              ))}
            </View>
          </Section>
          <Button
            look="plain"
            icon="ban-outline"
            label={t('community.menu.block', { alias })}
            onPress={() => setIsBlocking(true)}
          />
        </>
      )}
    </Sheet>
  );
}
