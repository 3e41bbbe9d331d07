import { ROLES } from '@remanso/core/roles';

export const TEST_PASSWORD = 'still water runs deep';
export const TEST_LOGINS = ROLES.map((role) => ({ role, email: `${role}@remanso.test` }));
