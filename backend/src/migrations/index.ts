import { Accounts1799000000001 } from './01-accounts';
import { Records1799000000002 } from './02-records';
import { Limits1799000000003 } from './03-limits';
import { Community1799000000004 } from './04-community';
import { Content1799000000005 } from './05-content';
import { Companion1799000000006 } from './06-companion';

export const MIGRATIONS = [
  Accounts1799000000001,
  Records1799000000002,
  Limits1799000000003,
  Community1799000000004,
  Content1799000000005,
  Companion1799000000006,
];
