import {
  passwordChangeSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from '@fee-guide/rules';
import { sessionSchema, userSchema } from '../schemas/account.js';
import { NO_CONTENT } from '../schemas/parts.js';
import { deleteAccount, signUp } from '../services/accounts.js';
import { changePassword, resetPassword } from '../services/passwords.js';
import { signIn, signOut } from '../services/sessions.js';

export default async function accountRoutes(app, context) {
  app.post('/accounts', {
    config: { public: true, limit: 'signUp' },
    schema: { summary: 'Sign up', body: signUpSchema, response: { 201: sessionSchema } },
    handler: ({ body }) => signUp(context, body),
  });

  app.post('/sessions', {
    config: { public: true, limit: 'signIn' },
    schema: { summary: 'Sign in', body: signInSchema, response: { 201: sessionSchema } },
    handler: ({ body }) => signIn(context, body),
  });

  app.delete('/sessions/current', {
    schema: { summary: 'Sign out', response: NO_CONTENT },
    handler: ({ user }) => signOut(context, user),
  });

  app.post('/password-resets', {
    config: { public: true, limit: 'passwordReset' },
    schema: {
      summary: "Set a password with an operator's code, and end every sign-in",
      body: passwordResetSchema,
      response: NO_CONTENT,
    },
    handler: ({ body }) => resetPassword(context, body),
  });

  app.get('/me', {
    schema: { summary: 'The signed-in user', response: { 200: userSchema } },
    handler: ({ user }) => user,
  });

  app.put('/me/password', {
    config: { limit: 'passwordChange' },
    schema: {
      summary: 'Change the password, and end the other sign-ins',
      body: passwordChangeSchema,
      response: NO_CONTENT,
    },
    handler: ({ user, body }) => changePassword(context, user, body),
  });

  app.delete('/me', {
    schema: { summary: 'Delete the account and all that it wrote', response: NO_CONTENT },
    handler: ({ user }) => deleteAccount(context, user),
  });
}
