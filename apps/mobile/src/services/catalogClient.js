function queryOf(criteria) {
  const pairs = Object.entries(criteria).map(([name, value]) => [name, String(value ?? '')]);
  return new URLSearchParams(pairs.filter(([, value]) => value !== '')).toString();
}

export default function createCatalogClient(baseUrl) {
  async function request(path, options) {
    const response = await fetch(baseUrl.replace(/\/+$/, '') + path, options);
    if (!response.ok) throw new Error(`The catalog service answered ${response.status}.`);
    return response;
  }
  const getJson = async (path, signal) => (await request(path, { signal })).json();

  return {
    getVersion: (signal) => getJson('/catalog/version', signal),
    getSnapshot: (signal) => getJson('/catalog/snapshot', signal),
    search: (criteria, signal) => getJson(`/search?${queryOf(criteria)}`, signal),
    sendEvent: (event) => request('/events', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(event),
    }),
  };
}
