import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// These create native objects as they are imported.
jest.mock(
  'react-native-vision-camera',
  () => jest.requireActual('./fake-phone-camera').visionCamera,
);
jest.mock(
  'react-native-vision-camera-worklets',
  () => jest.requireActual('./fake-phone-camera').visionCameraWorklets,
);
jest.mock('react-native-nitro-modules', () => jest.requireActual('./fake-phone-nitro').nitro);
jest.mock('react-native-fast-tflite', () => jest.requireActual('./fake-phone-camera').fastTflite);

jest.mock('expo-file-system', () => jest.requireActual('./fake-files').fileSystem);
jest.mock('expo-sharing', () => jest.requireActual('./fake-files').sharing);
jest.mock('expo-document-picker', () => jest.requireActual('./fake-files').documentPicker);

// Importing the real one throws under jest-expo.
jest.mock('expo-audio', () => jest.requireActual('./fake-audio').expoAudio);

// FlashList draws no rows until it has a size, and nothing lays out under Jest.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screenSize = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screenSize,
    measureFirstChildLayout: screenSize,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
  };
});
