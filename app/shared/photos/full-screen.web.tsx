// react-native-image-viewing has no web build, and measures the screen only once.
export { PlainFullScreen as FullScreen } from './plain-full-screen';
