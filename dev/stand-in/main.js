import createCatalogStandIn from '../../test/catalogStandIn.js';
import runInBrowser from '../runInBrowser.js';

// In the browser's console: standIn.delayMs = 4000, standIn.failing = true, standIn.version += 1.
window.standIn = createCatalogStandIn();

// Storage of its own, or these few molds would mark every real entry as discontinued.
runInBrowser({ catalog: window.standIn, storageName: 'bagwright-stand-in' });
