/** A request that the API declines. `details` join `code` and `message` in the reply's `error`. */
export class Refusal extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in first.');

export const forbidden = (message, code = 'forbidden') => new Refusal(403, code, message);

export const notFound = (thing = 'route') => new Refusal(404, 'not_found', `No such ${thing}.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const invalidInput = (fields) =>
  new Refusal(422, 'invalid_input', 'Some fields are not valid.', { fields });
