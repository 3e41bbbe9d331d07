import type { ModeratedItem } from '@remanso/core/contracts';
import { useTranslation } from 'react-i18next';
import { RulingButton } from './ruling';

/** The two ways to settle an item, named for what they do to it in each state. */
const LABELS = {
  hide: { visible: 'hide', hidden: 'keepHidden', deleted: 'uphold' },
  restore: { visible: 'keep', hidden: 'restore', deleted: 'dismiss' },
} as const;

interface VerdictButtonProps {
  item: ModeratedItem;
  way: keyof typeof LABELS;
  isSuggested?: boolean;
}

export function VerdictButton({ item, way, isSuggested }: VerdictButtonProps) {
  const { t } = useTranslation();
  return (
    <RulingButton
      label={t(`moderation.actions.${LABELS[way][item.status]}`)}
      action={way === 'restore' && item.status !== 'hidden' ? 'keep' : way}
      path={`items/${item.id}/${way}`}
      version={item.version}
      about={item.body}
      look={isSuggested ? 'action' : 'quiet'}
      className="grow"
    />
  );
}
