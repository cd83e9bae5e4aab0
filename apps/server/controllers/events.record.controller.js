export const recordEvent = (logger) => (req, res) => {
  logger.info(res.locals.input, 'usage event');
  res.status(204).end();
};
