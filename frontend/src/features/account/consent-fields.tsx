import type { ConsentForm } from '@remanso/core/contracts';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CountryField } from '@/components/country-picker';
import { FormCheckbox, useBoundField } from '@/components/form';
import { useSettings } from '@/store/settings';

export const noConsentYet = (): ConsentForm => ({
  country: useSettings.getState().country ?? '',
  isAdult: false,
  consents: false,
});

/** What every new member is asked, however they sign up. */
export function ConsentFields<Values extends ConsentForm>({ control }: { control: Control<Values> }) {
  const { t } = useTranslation();
  const bound = (name: keyof ConsentForm) => ({ control, name: name as Path<Values> });
  const { value, onChange, error } = useBoundField(bound('country'));
  return (
    <>
      <CountryField value={String(value)} onChange={onChange} error={error} />
      <FormCheckbox {...bound('isAdult')} label={t('account.isAdult')} />
      <FormCheckbox {...bound('consents')} label={t('account.consents')} />
    </>
  );
}
