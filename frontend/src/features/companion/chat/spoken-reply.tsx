import { useAnnouncement } from '@/components/use-announcement';

/** Has a screen reader say a reply once it has ended, rather than piece by piece. */
export function SpokenReply({ text }: { text: string }) {
  useAnnouncement(text);
  return null;
}
