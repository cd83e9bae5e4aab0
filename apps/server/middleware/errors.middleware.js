import { STATUS_CODES } from 'node:http';

const BODY_REFUSALS = {
  'entity.parse.failed': 'The body must be a valid JSON object.',
  'entity.too.large': 'The body is too large.',
};

export function notFound(req, res) {
  res.status(404).json({ message: 'There is no such call.' });
}

// An error's message and fields can quote the request, so only its kind and place are logged.
function withoutRequestText({ name, message, stack = '' }) {
  const frames = stack.split('\n').slice(String(message).split('\n').length);
  return { type: name, frames: frames.map((frame) => frame.trim()) };
}

// eslint-disable-next-line no-unused-vars -- Express knows an error handler by its four parameters.
export const handleErrors = (logger) => (error, req, res, next) => {
  const status = error.status >= 400 && error.status < 500 ? error.status : 500;
  if (status === 500) {
    logger.error({ route: req.route?.path, error: withoutRequestText(error) }, 'request failed');
  }
  if (res.headersSent) res.destroy();
  else res.status(status).json({ message: BODY_REFUSALS[error.type] ?? `${STATUS_CODES[status]}.` });
};
