import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Spinner } from './Spinner';

export function Loading() {
  return (
    <View style={styles.centre}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, justifyContent: 'center', padding: space.xl } });
