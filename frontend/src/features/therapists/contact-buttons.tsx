import type { Therapist } from '@remanso/core/contracts';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { showToast } from '@/components/toast';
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

const linkTo = ({ way, address }: Contact) =>
  way === 'call' ? `tel:+${address.replace(/\D/g, '')}` : address;

export function ContactButtons({ therapist }: { therapist: Therapist }) {
  const { t } = useTranslation();
  const open = useMutation({ mutationFn: (contact: Contact) => services().openLink(linkTo(contact)) });
  const copy = async (address: string) => {
    if (await setStringAsync(address)) showToast(t('common.copied'));
  };
  return (
    <>
      {open.isError && (
        <Notice message={t('therapists.contact.failed', { address: open.variables.address })}>
          <Button
            look="quiet"
            icon="copy-outline"
            label={t('common.copy')}
            onPress={() => void copy(open.variables.address)}
          />
        </Notice>
      )}
      <Text variant="eyebrow">{t('therapists.contact.title')}</Text>
      <View className="flex-row flex-wrap gap-2">
        {contactsOf(therapist).map((contact, index) => (
          <Button
            key={contact.way}
            look={index === 0 ? 'action' : 'quiet'}
            label={t(`therapists.contact.${contact.way}`)}
            onPress={() => open.mutate(contact)}
            className="grow"
          />
        ))}
      </View>
    </>
  );
}
