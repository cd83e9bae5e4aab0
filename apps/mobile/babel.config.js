const INLINED_SETTINGS = ['API_URL', 'RETAILER_SEARCH_URL'];

const isHttpsAddress = (text = '') => /^https:\/\/\S+$/.test(text) && URL.canParse(text);

function checkSettings({ API_URL, RETAILER_SEARCH_URL }, isRelease) {
  // The app appends each call's path, so a query or fragment would swallow it.
  if (isRelease && (!isHttpsAddress(API_URL) || /[?#]/.test(API_URL))) {
    throw new Error('A release build needs API_URL set to the https address of the Bagwright server, with no query. See docs/phones.md.');
  }
  if (RETAILER_SEARCH_URL && !(isHttpsAddress(RETAILER_SEARCH_URL) && RETAILER_SEARCH_URL.includes('{q}'))) {
    throw new Error('RETAILER_SEARCH_URL must be an https address with {q} where the search text goes. See docs/phones.md.');
  }
}

module.exports = (api) => {
  checkSettings(process.env, api.env('production'));

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: INLINED_SETTINGS }],
      // Worklets requires its plugin to come last.
      'react-native-worklets/plugin',
    ],
  };
};

module.exports.INLINED_SETTINGS = INLINED_SETTINGS;
