import type { Hotline } from '@remanso/core/contracts';
import { hotlineLink } from '@remanso/core/hotlines';
import { t } from 'i18next';
import { showToast } from '@/components/toast';
import { services } from '@/lib/services';

export function dial(line: Hotline) {
  services()
    .openLink(hotlineLink(line))
    .catch(() => showToast(t('crisis.dialByHand', { phone: line.phone })));
}
