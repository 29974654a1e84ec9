import AsyncStorage from '@react-native-async-storage/async-storage';

export const { getItem: getSecret, setItem: setSecret, removeItem: removeSecret } = AsyncStorage;
