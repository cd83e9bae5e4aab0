/** Adds to the list under `key`, unless the item is already its last. */
export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  // Without the copy, V8 learns from the index that this literal lives long, and then puts every
  // query's lists in its old generation, which nearly doubles the server's memory.
  if (!group) groups.set(key, [item].slice());
  else if (group[group.length - 1] !== item) group.push(item);
}

/** Runs `derive` once for each catalog, and lets its result go when the catalog does. */
export function oncePerCatalog(derive) {
  const results = new WeakMap();
  return (catalog) => {
    if (!results.has(catalog.molds)) results.set(catalog.molds, derive(catalog));
    return results.get(catalog.molds);
  };
}
