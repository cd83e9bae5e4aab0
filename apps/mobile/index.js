// nanoid needs this polyfill before it loads.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';

import App from './App';
import { name } from './app.json';
import { API_URL } from './src/config/environment';
import createCatalogClient from './src/services/catalogClient';

const catalog = createCatalogClient(API_URL);
const storage = createAsyncStorage('bagwright');

AppRegistry.registerComponent(name, () => () => <App catalog={catalog} storage={storage} />);
