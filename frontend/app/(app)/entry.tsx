export { EntryScreen as default } from '@/features/journal/entry/entry-screen';
