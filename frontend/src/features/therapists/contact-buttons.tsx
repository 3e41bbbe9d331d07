import type { Therapist } from '@remanso/core/contracts';
import { dialableNumber } from '@remanso/core/hotlines';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useDial } from '@/features/crisis/use-dial';
import { services } from '@/lib/services';

export const contactsOf = ({ phone, messagingUrl, contactUrl }: Therapist) =>
  (
    [
      { way: 'call', icon: 'call-outline', address: phone },
      { way: 'message', icon: 'chatbubble-outline', address: messagingUrl },
      { way: 'website', icon: 'globe-outline', address: contactUrl },
    ] as const
  ).flatMap(({ address, ...contact }) => (address ? [{ ...contact, address }] : []));
type Contact = ReturnType<typeof contactsOf>[number];

export function ContactButtons({ therapist }: { therapist: Therapist }) {
  const { t } = useTranslation();
  const { dial, fallback } = useDial();
  const link = useMutation({ mutationFn: (address: string) => services().openLink(address) });
  const open = ({ way, address }: Contact) =>
    way === 'call'
      ? dial({ channel: 'call', phone: address, dial: dialableNumber(address) ?? address })
      : link.mutate(address);
  return (
    <>
      {fallback}
      {link.isError && <Notice message={t('therapists.contact.failed', { address: link.variables })} />}
      <Text variant="eyebrow">{t('therapists.contact.title')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {contactsOf(therapist).map((contact, index) => (
          <Button
            key={contact.way}
            look={index === 0 ? 'action' : 'quiet'}
            label={t(`therapists.contact.${contact.way}`)}
            onPress={() => open(contact)}
            className="grow"
          />
        ))}
      </View>
    </>
  );
}
