export {
  deleteItemAsync as removeSecret,
  getItemAsync as getSecret,
  setItemAsync as setSecret,
} from 'expo-secure-store';
