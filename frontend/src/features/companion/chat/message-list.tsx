import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { CrisisCard } from '@/features/crisis/crisis-card';
import { formatMoment } from '@/lib/dates';
import { useLanguage } from '@/store/settings';
import type { Message } from '../history/messages';
import { CareBubble, MessageBubble, StreamingBubble } from './bubble';
import { OfferCard } from './offer-card';
import { RetryOffer } from './retry-offer';
import type { Row } from './rows';

/** How far from the newest message the member can be and still be following it. */
const FOLLOWING_PX = 48;
const KEEP_PLACE = { minIndexForVisible: 1, autoscrollToTopThreshold: FOLLOWING_PX };

/** A row is spread into props, so that the rows that did not change are not drawn again for each new word. */
type Part<Whole> = Whole extends { kind: 'retry' } ? never : Omit<Whole, 'key'>;

const RowView = memo(function RowView(row: Part<Row> & { onOptions(reply: Message): void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  switch (row.kind) {
    case 'day':
      return (
        <Text variant="tiny" tone="muted" className="text-center">
          {formatMoment(language, 'date', new Date(row.at))}
        </Text>
      );
    case 'message':
      return <MessageBubble message={row.message} onOptions={row.onOptions} />;
    case 'streaming':
      return <StreamingBubble text={row.text} />;
    case 'offer':
      return <OfferCard offer={row.offer} />;
    case 'card':
      return <CrisisCard />;
    case 'care':
      return <CareBubble />;
    case 'reminder':
      return <Notice icon="time-outline" message={t('companion.reminder')} />;
  }
});

interface MessageListProps {
  rows: Row[];
  /** Stands under the newest message. */
  below: ReactElement | null;
  /** Turning true brings the newest message into view. */
  isActive: boolean;
  onOlder(): void;
  onOptions(reply: Message): void;
  onRetry?(): void;
}

/** The list is upside down, so at rest it shows the newest message, and a growing reply pushes the rest up. */
export function MessageList({ rows, below, isActive, onOlder, onOptions, onRetry }: MessageListProps) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Row>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const showNewest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  useEffect(() => {
    if (isActive) showNewest();
  }, [isActive]);

  function renderRow(row: Row) {
    if (row.kind === 'retry') return onRetry ? <RetryOffer ending={row.ending} onRetry={onRetry} /> : null;
    const { key, ...parts } = row;
    return (
      <View key={key} className="pt-2">
        <RowView {...parts} onOptions={onOptions} />
      </View>
    );
  }
  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        inverted
        role="region"
        aria-label={t('companion.messages')}
        tabIndex={0}
        data={rows}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={isFollowing ? undefined : KEEP_PLACE}
        windowSize={9}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsFollowing(nativeEvent.contentOffset.y <= FOLLOWING_PX)}
        onEndReached={onOlder}
        ListHeaderComponent={below}
        renderItem={({ item }) => renderRow(item)}
      />
      {!isFollowing && (
        <IconButton
          look="quiet"
          icon="arrow-down"
          label={t('companion.toNewest')}
          onPress={showNewest}
          className="absolute bottom-2 self-center border border-line-input"
        />
      )}
    </View>
  );
}
