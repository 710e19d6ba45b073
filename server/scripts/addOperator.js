import { email } from '@hopward/common/schemas/account';
import { makeOperator } from '../features/accounts/users.js';
import { runCommand } from '../lib/command.js';
import { withDatabase } from './withDatabase.js';

await runCommand(async () => {
  const address = email.safeParse(process.argv[2]).data;
  if (!address) throw new Error('Give one e-mail address: npm run operator:add -- EMAIL');
  await withDatabase((db) => makeOperator(db, address));
  console.log(`${address} is an operator, and signs in to the console with an e-mailed code.`);
});
