import type { StaffMember } from '@remanso/core/contracts';
import { ROLES, type Role } from '@remanso/core/roles';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChipChoice } from '@/components/chip';
import { FormField, useBoundField, useContractForm } from '@/components/form';
import { FailureNotice, Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { showToast } from '@/components/toast';
import { currentMember, useProfile } from '@/store/session';
import { changeRole } from '../admin-api';

/** Changes the role of `member`, or without one, of whoever's alias is typed. */
export function RoleSheet({ member, onClose }: { member?: StaffMember; onClose(): void }) {
  const { t } = useTranslation();
  const own = useProfile().alias;
  const { control, submit, isBusy, failure } = useContractForm({
    contract: (contracts) => contracts.roleChange,
    initial: member ?? { alias: '', role: 'moderator' },
    async onSubmit(change) {
      const { alias } = await changeRole(change);
      if (alias === own) currentMember().sync.soon();
      showToast(t('admin.saved'));
      onClose();
    },
  });
  const { value: role, onChange: setRole } = useBoundField({ control, name: 'role' });

  return (
    <Sheet title={member?.alias ?? t('admin.staff.grant')} onClose={onClose}>
      {!member && (
        <FormField
          control={control}
          name="alias"
          label={t('admin.fields.alias')}
          hint={t('admin.staff.aliasHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <ChipChoice<Role>
        label={t('admin.fields.role')}
        options={ROLES.filter((option) => member ?? option !== 'member')}
        labelOf={(option) => t(`admin.roles.${option}`)}
        value={role}
        onChange={setRole}
      />
      {member?.alias === own && <Notice tone="caution" message={t('admin.staff.changeOwn')} />}
      <FailureNotice error={failure} />
      <Button label={t('common.save')} isBusy={isBusy} onPress={submit} />
    </Sheet>
  );
}
