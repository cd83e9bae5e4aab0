import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { AppRegistry, InteractionManager } from 'react-native';

import App from '../apps/mobile/App.js';
import bold from '../apps/mobile/assets/fonts/SourceSans3-Bold.ttf';
import regular from '../apps/mobile/assets/fonts/SourceSans3-Regular.ttf';
import semibold from '../apps/mobile/assets/fonts/SourceSans3-Semibold.ttf';
import { fonts } from '../apps/mobile/src/design-system/typography.js';
import './page.css';

const FONT_FILES = {
  Ionicons: ionicons, [fonts.regular]: regular, [fonts.semibold]: semibold, [fonts.bold]: bold,
};

export default function runInBrowser({ catalog, storageName }) {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url(${url})`);
    document.fonts.add(face);
    face.load();
  }
  // Without a deadline, lists wait for idle callbacks, which Chromium can withhold after a touch.
  InteractionManager.setDeadline(16);
  AppRegistry.registerComponent('Bagwright', () => App);
  AppRegistry.runApplication('Bagwright', {
    rootTag: document.getElementById('root'),
    initialProps: { catalog, storage: createAsyncStorage(storageName) },
  });
}
