import { build } from 'vite';

import { WEB_APP } from './site.js';

export default async function buildApp() {
  await build(WEB_APP);
}
