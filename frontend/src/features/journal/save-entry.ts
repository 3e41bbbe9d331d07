import { currentMember } from '@/store/session';
import { toRecord, type Entry, type EntryValues } from './entry/entry-rules';

export const saveEntry = (values: EntryValues, old?: Entry) =>
  currentMember().records.save('entry', toRecord(values, old));
