import { searchCatalog } from '@bagwright/discs';

export const searchMolds = (published) => (req, res) => {
  const { version, catalog } = published.current();
  const { total, molds, brands } = searchCatalog(catalog, res.locals.input);
  res.json({ version, total, molds, brands });
};
