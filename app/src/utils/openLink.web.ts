import { Linking } from 'react-native';

/** expo-linking would replace the app's own page. */
export const openLink = (url: string) => Linking.openURL(url);
