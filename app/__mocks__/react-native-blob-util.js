export default {
  config: jest.fn(),
  MediaCollection: { copyToMediaStore: jest.fn() },
  android: { actionViewIntent: jest.fn() },
};
