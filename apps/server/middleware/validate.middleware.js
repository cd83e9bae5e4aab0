function describe({ code, keys, path, message }, part) {
  if (code === 'unrecognized_keys') return `${keys[0].slice(0, 40)} is not accepted in the ${part}.`;
  return `${path[0] ?? `The ${part}`} ${message}.`;
}

/** Checks `req.query` or `req.body`, and leaves the parsed value in `res.locals.input`. */
export const validate = (part, schema) => (req, res, next) => {
  const { data, error } = schema.safeParse(req[part]);
  if (error) {
    res.status(400).json({ message: describe(error.issues[0], part) });
    return;
  }
  res.locals.input = data;
  next();
};
