import { withDatabase } from './withDatabase.js';

export default function (program) {
  program
    .command('reset-password')
    .description('print a one-time code, which the user enters in the app with a new password')
    .argument('<email>', "the account's email")
    .action(printCode);
}

async function printCode(email) {
  const { issueResetCode, RESET_CODE_HOURS } = await import('../services/passwords.js');
  const code = await withDatabase((db) => issueResetCode({ db, now: () => new Date() }, email));
  console.log(code);
  console.error(`This code works once, within ${RESET_CODE_HOURS} hours.`);
}
