import { version } from '../../package.json';

export const APP_VERSION = version;

// Babel inlines both settings, and stops a release build that has no API_URL.
export const API_URL = process.env.API_URL || (__DEV__ ? 'http://localhost:8080' : undefined);

export const RETAILER_SEARCH_URL = process.env.RETAILER_SEARCH_URL
  || 'https://www.marshallstreetdiscgolf.com/?s={q}&post_type=product';
