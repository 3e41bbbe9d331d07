export { MemberLayout as default } from '@/features/shell/member-layout';

// A deep link opens on top of the tabs, so that back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
