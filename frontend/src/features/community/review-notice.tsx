import type { CommunityPost } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';

const LOOKS = {
  pending: { icon: 'time-outline', tone: 'caution' },
  hidden: { icon: 'eye-off-outline', tone: 'caution' },
  restored: { icon: 'checkmark-circle-outline', tone: 'calm' },
} as const;

/** Tells an author that their item is under review, then the outcome and its reason. */
export function ReviewNotice({ review }: Pick<CommunityPost, 'review'>) {
  const { t } = useTranslation();
  if (!review) return null;
  const reason = review.state === 'pending' ? '' : t(`community.reasons.${review.reason}`);
  return <Notice {...LOOKS[review.state]} message={t(`community.review.${review.state}`, { reason })} />;
}
