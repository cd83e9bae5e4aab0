export { detailsFromQuery } from './details.js';
export { sortByName } from './order.js';
export { MAX_QUERY_LENGTH } from './query.js';
export { PAGE_SIZE, SEARCH_MODES, prepareSearch, searchCatalog } from './searchCatalog.js';
export { similarMolds } from './similar.js';
export { foldText } from './text.js';
