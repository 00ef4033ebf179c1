// Only what is listed here reaches the log. A query holds a diner's position, and a database
// error's other properties can hold the row that it refused.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  res: (reply) => ({ status: reply.statusCode }),
  err: (error) => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
  }),
};

export const loggerOptions = ({ logLevel }) => ({ level: logLevel, serializers });
