import { ACCOUNT_LIMITS } from '@remanso/core/account';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '@/components/field';
import { FormField, type Bound } from '@/components/form';
import { INPUT_KINDS } from './input-kinds';

export function NewPasswordField<Values extends FieldValues>(props: Bound<Values> & FieldProps) {
  const { t } = useTranslation();
  return (
    <FormField
      hint={t('account.passwordHint', { min: ACCOUNT_LIMITS.passwordMin })}
      {...INPUT_KINDS.newPassword}
      {...props}
    />
  );
}
