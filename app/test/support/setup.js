import '../../src/locales/index';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// React Native's own mock never reports that it has appeared. `mockModal.dropped` is how many the system will fail to show.
globalThis.mockModal = { dropped: 0 };
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent, useState } = require('react');
  function Modal(props) {
    const [isDropped] = useState(() => globalThis.mockModal.dropped-- > 0);
    const onShow = useEffectEvent(() => props.onShow?.());
    useEffect(() => void (isDropped || onShow()), [isDropped]);
    return isDropped ? null : createElement('Modal', props);
  }
  return { __esModule: true, default: Modal };
});
