/** The app's outermost view. Only a phone needs Gesture Handler, which is a quarter of a megabyte. */
export { View as RootView } from 'react-native';
