import { Accounts1799000000001 } from './01-accounts';
import { Records1799000000002 } from './02-records';
import { Limits1799000000003 } from './03-limits';

export const MIGRATIONS = [Accounts1799000000001, Records1799000000002, Limits1799000000003];
