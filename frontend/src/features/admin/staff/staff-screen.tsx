import type { StaffMember } from '@remanso/core/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { Loaded } from '@/components/states';
import { Text } from '@/components/text';
import { useProfile } from '@/store/session';
import { useStaff } from '../admin-api';
import { RoleSheet } from './role-sheet';

export function StaffScreen() {
  const { t } = useTranslation();
  const { alias } = useProfile();
  const [sheet, setSheet] = useState<{ member?: StaffMember }>();
  return (
    <Screen
      title={t('admin.staff.title')}
      footer={
        <Button icon="person-add-outline" label={t('admin.staff.grant')} onPress={() => setSheet({})} />
      }
    >
      <Text tone="soft">{t('admin.staff.intro')}</Text>
      <Loaded query={useStaff()}>
        {(staff) =>
          staff.map((member) => (
            <Row
              key={member.alias}
              icon={member.role === 'admin' ? 'key-outline' : 'flag-outline'}
              eyebrow={member.alias === alias ? t('admin.staff.you') : undefined}
              title={member.alias}
              detail={t(`admin.roles.${member.role}`)}
              onPress={() => setSheet({ member })}
            />
          ))
        }
      </Loaded>
      {sheet && <RoleSheet member={sheet.member} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
