import { Linking } from 'react-native';

import { RETAILER_SEARCH_URL } from '../config/environment';

export default async function openStoreSearch(words) {
  await Linking.openURL(RETAILER_SEARCH_URL.replaceAll('{q}', encodeURIComponent(words)));
}
