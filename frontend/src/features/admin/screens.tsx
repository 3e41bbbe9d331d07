import type { ComponentType } from 'react';
import { StaffOnly } from '@/components/staff-only';
import { AdminScreen as Admin } from './admin-screen';
import { EditorScreen as Editor } from './editor/editor-screen';
import { HistoryScreen as History } from './history/history-screen';
import { ListScreen as List } from './list/list-screen';
import { StaffScreen as Staff } from './staff/staff-screen';

const forAdmins = (Screen: ComponentType) => () => (
  <StaffOnly role="admin">
    <Screen />
  </StaffOnly>
);

// One lazy chunk for all the admin routes. Code that two chunks share would join the first download.
export const AdminScreen = forAdmins(Admin);
export const EditorScreen = forAdmins(Editor);
export const HistoryScreen = forAdmins(History);
export const ListScreen = forAdmins(List);
export const StaffScreen = forAdmins(Staff);
