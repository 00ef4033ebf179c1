import { forbidden } from '../errors.js';
import { userOfToken } from '../services/sessions.js';

/** Every route needs a token unless its config says `public`; `moderatorsOnly` needs the role. */
export function guardAccess(app, context) {
  app.decorateRequest('user', null);

  app.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (config.public) return;

    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    request.user = await userOfToken(context, token);
    if (config.moderatorsOnly && request.user.role !== 'moderator') {
      throw forbidden('Only moderators may do that.');
    }
  });
}
