import createCatalogClient from '../../apps/mobile/src/services/catalogClient.js';
import runInBrowser from '../runInBrowser.js';

// Vite passes the API's paths on to the server.
runInBrowser({ catalog: createCatalogClient(window.location.origin), storageName: 'bagwright' });
