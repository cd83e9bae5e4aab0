export const sendVersion = (published) => (req, res) => {
  res.json({ version: published.current().version });
};
