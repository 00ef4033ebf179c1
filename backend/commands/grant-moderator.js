import { withDatabase } from './withDatabase.js';

export default function (program) {
  program
    .command('grant-moderator')
    .description('give an existing account the moderator role')
    .argument('<email>', "the account's email")
    .action(grant);
}

async function grant(email) {
  const { grantModerator } = await import('../services/accounts.js');
  await withDatabase((db) => grantModerator({ db }, email));
  console.log(`${email} is a moderator.`);
}
