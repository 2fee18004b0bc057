const { Dimensions, StyleSheet } = require('react-native');

require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const LIST_HEIGHT = 700;
const ROW_HEIGHT = 62;
const phone = { width: 393, height: 852, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

// The test renderer has no layout. A list shows its rows only after it has measured them.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measure.mockImplementation(
  function (callback) {
    callback(
      0,
      0,
      phone.width,
      StyleSheet.flatten(this.props.style)?.position === 'absolute' ? ROW_HEIGHT : LIST_HEIGHT,
    );
  },
);

/** Messages that the UI libraries print because the test renderer has no native views. */
const EXPECTED_MESSAGES = [
  'Dependencies should only be used on the web',
  "Couldn't find the scrollable node handle id",
  "dispatchCommand was called with a ref that isn't a native component",
  'scrollTo() is not supported with Jest',
  'List height is 0',
  'No unused container available',
];

let unexpectedMessages = [];

for (const level of ['warn', 'error']) {
  console[level] = (...parts) => {
    const message = require('node:util').format(...parts);
    if (!EXPECTED_MESSAGES.some((expected) => message.includes(expected)))
      unexpectedMessages.push(message);
  };
}

afterEach(() => {
  const messages = unexpectedMessages;
  unexpectedMessages = [];
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
