import type { Hotline } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { useReadContent } from '@/components/translated';

export const CHANNEL_ICONS = { call: 'call', sms: 'chatbubble', whatsapp: 'logo-whatsapp' } as const;

/** What there is to say about a line, in the member's language. */
export function useLineWords() {
  const { t } = useTranslation();
  const read = useReadContent();
  const languageNames: Record<string, string> = t('crisis.languages', { returnObjects: true });

  return ({ name, phone, channel, smsKeyword, menuOption, hours, region, ...line }: Hotline) => ({
    name: read(name),
    action:
      channel === 'sms' && smsKeyword
        ? t('crisis.smsKeyword', { phone, keyword: smsKeyword })
        : t(`crisis.${channel}`, { phone }),
    hours: hours ? read(hours) : line.isEmergency ? null : t('crisis.hoursUnknown'),
    region: region && t('crisis.onlyIn', { region: read(region) }),
    menu: menuOption && t('crisis.menuOption', { option: menuOption }),
    languages: line.languages.flatMap((code) => languageNames[code] ?? []).join(t('crisis.listComma')),
  });
}
