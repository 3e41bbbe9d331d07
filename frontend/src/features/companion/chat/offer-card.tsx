import { SAFETY_PLAN_OFFER, type Offer } from '@remanso/core/companion';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/row';
import { FallbackLabel, useReadContent } from '@/components/translated';
import { useContent } from '@/lib/content/use-content';

function ExerciseOffer({ id }: { id: string }) {
  const { t } = useTranslation();
  const read = useReadContent();
  // An admin may have removed it.
  const exercise = useContent('exercises').data?.find((item) => item.id === id);
  if (!exercise) return null;
  return (
    <Row
      icon="leaf-outline"
      eyebrow={t('companion.offer.eyebrow')}
      title={read(exercise.title)}
      detail={t('companion.offer.minutes', { minutes: exercise.minutes })}
      onPress={() => router.navigate(`/exercises/${id}`)}
    >
      <FallbackLabel texts={[exercise.title]} />
    </Row>
  );
}

export function OfferCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  if (offer !== SAFETY_PLAN_OFFER) return <ExerciseOffer id={offer} />;
  return (
    <Row
      icon="shield-checkmark-outline"
      eyebrow={t('companion.offer.eyebrow')}
      title={t('safetyPlan.title')}
      onPress={() => router.navigate('/safety-plan')}
    />
  );
}
