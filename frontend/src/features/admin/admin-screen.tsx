import { CONTENT_KINDS } from '@remanso/core/content';
import { router } from 'expo-router';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { KIND_ICONS } from './kinds';

/** One column on a phone, two at a desk. */
function Tiles({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <View className="gap-3 md:flex-row md:flex-wrap">
        {Children.map(children, (tile) => (
          <View className="md:grow md:basis-2/5">{tile}</View>
        ))}
      </View>
    </Section>
  );
}

export function AdminScreen() {
  const { t } = useTranslation();
  return (
    <Screen isWide title={t('admin.title')}>
      <Tiles title={t('admin.content')}>
        {CONTENT_KINDS.map((kind) => (
          <Row
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(`admin.kinds.${kind}.title`)}
            detail={t(`admin.kinds.${kind}.detail`)}
            onPress={() => router.push(`/admin/${kind}`)}
          />
        ))}
      </Tiles>
      <Tiles title={t('admin.team')}>
        <Row
          icon="people-outline"
          title={t('admin.staff.title')}
          detail={t('admin.staff.detail')}
          onPress={() => router.push('/admin/staff')}
        />
        <Row
          icon="time-outline"
          title={t('admin.history.title')}
          detail={t('admin.history.detail')}
          onPress={() => router.push('/admin/history')}
        />
      </Tiles>
    </Screen>
  );
}
