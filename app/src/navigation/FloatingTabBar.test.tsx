import { renderAsync, screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { Platform } from 'react-native';
import { Providers } from '@/components/Providers';
import { FloatingTabBar } from './FloatingTabBar';

it('is frosted on iOS, and opaque on Android', async () => {
  await renderAsync(
    <FloatingTabBar state={{ index: 0, routes: [{ name: 'Browse' }] }} insets={{ bottom: 0 }} />,
    { wrapper: Providers },
  );
  const { backgroundColor } = screen.UNSAFE_getByProps({ role: 'tablist' }).props.style;
  expect({
    isBlurred: screen.UNSAFE_queryByType(BlurView) !== null,
    isOpaque: /^#\w{6}$/.test(backgroundColor),
  }).toEqual({ isBlurred: Platform.OS === 'ios', isOpaque: Platform.OS === 'android' });
});
