import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '@/design-system/tokens';
import { failureKey } from '@/i18n/failures';
import { isRefusal } from '@/lib/api/api-error';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      className="grow p-8"
    />
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 px-4 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-raised-3">
        <Icon name={icon} size={28} tone="accent" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" className="text-center">
          {detail}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function FailureState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const icon = isRefusal(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline';
  return (
    <EmptyState icon={icon} title={t('common.didNotLoad')} detail={t(failureKey(error))}>
      <Button look="quiet" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A spinner, then the data or a retry. Data that was already there stays when a later fetch fails. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (query.error && !query.isFetching)
    return <FailureState error={query.error} onRetry={() => void query.refetch()} />;
  return <Loading />;
}
