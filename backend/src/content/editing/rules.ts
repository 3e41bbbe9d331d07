import { TZDate } from '@date-fns/tz';
import type { ContentKind } from '@remanso/core/content';
import type { ContentItem, Hotline, Therapist } from '@remanso/core/contracts';
import { differs } from '@remanso/core/differences';
import { lightFormat } from 'date-fns';
import type { EntityManager } from 'typeorm';
import { Refusal } from '../../http/refusal';
import { HotlineEntity } from '../entities/hotline.entity';
import { ReminderTextEntity } from '../entities/reminder-text.entity';

/** What a kind asks of a change, beyond its contract. */
interface Rules<Item> {
  /** What to save when an admin sends `item`. */
  accept?(item: Item, before?: Item): Item;
  /** Whether an edit touches what an admin vouched for. */
  clearsVerification?(item: Item, before: Item): boolean;
  /** Runs after a change to `before`, and refuses it if members are left without something they need. */
  keepEssentials?(manager: EntityManager, before: Item): Promise<void>;
}

const changesAny = <Item>(fields: (keyof Item)[], item: Item, before: Item) =>
  fields.some((field) => differs(before[field], item[field]));

const latestDateOnEarth = () => lightFormat(TZDate.tz('Pacific/Kiritimati'), 'yyyy-MM-dd');

const hotlines: Rules<Hotline> = {
  accept(line, before) {
    if (line.confirmedOn && line.confirmedOn > latestDateOnEarth())
      throw new Refusal('invalid', { confirmedOn: 'in_future' });
    const confirmedAnotherNumber =
      before?.confirmedOn === line.confirmedOn && changesAny(['country', 'dial', 'channel'], line, before);
    return confirmedAnotherNumber ? { ...line, confirmedOn: null } : line;
  },
  async keepEssentials(manager, { country, isEmergency, channel }) {
    if (!isEmergency) return;
    // A number that can be called is replaced only by another, since the crisis card offers a call.
    const replacement = { country, isEmergency, removed: false, ...(channel === 'call' && { channel }) };
    if (!(await manager.existsBy(HotlineEntity, replacement))) throw new Refusal('last_emergency_number');
  },
};

const therapists: Rules<Therapist> = {
  clearsVerification: (listing, before) =>
    changesAny(['name', 'credentials', 'licenseNumber', 'licenseRegion'], listing, before),
};

const reminderTexts: Rules<ContentItem<'reminderTexts'>> = {
  async keepEssentials(manager, { language, tone }) {
    if (!(await manager.existsBy(ReminderTextEntity, { language, tone, removed: false })))
      throw new Refusal('last_reminder_text');
  },
};

export const RULES: Record<ContentKind, Rules<ContentItem>> = {
  therapists,
  hotlines,
  exercises: {},
  mealPlans: {},
  biodecoding: {},
  reminderTexts,
};
