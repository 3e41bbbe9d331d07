import 'reflect-metadata';
import { DataSource } from 'typeorm';
import { AuditEntryEntity } from './content/audit/audit-entry.entity';
import { databaseOptions } from './database/data-source';
import { ProfileEntity } from './profiles/profile.entity';
import { runCommand } from './settings/run-command';
import { readSettings, SetupError } from './settings/settings';
import { StaffService } from './staff/staff.service';

await runCommand(async () => {
  const [account, ...extra] = process.argv.slice(2);
  if (!account || extra.length > 0)
    throw new SetupError('Name one account: npm run admin:promote -- EMAIL_OR_ALIAS');

  const options = {
    ...databaseOptions(readSettings(process.env)),
    entities: [ProfileEntity, AuditEntryEntity],
  };
  const database = await new DataSource(options).initialize();
  const alias = await new StaffService(database).promote(account.trim()).finally(() => database.destroy());
  if (!alias)
    throw new SetupError(
      `No account matches "${account}". Sign up in the app first. For a Google or Apple account, use the alias shown under More.`,
    );
  console.log(`${alias} is an admin.`);
});
