import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

export const mayUseCamera = async (): Promise<boolean> => (await requestCameraPermissionsAsync()).granted;

/** Undefined where an app cannot open them. */
export const openSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();
