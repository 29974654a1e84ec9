import { renderAsync, screen } from '@testing-library/react-native';
import { BlurView } from 'expo-blur';
import { Dimensions, Platform } from 'react-native';
import { Providers } from '@/components/Providers';
import { FloatingTabBar } from './FloatingTabBar';

const renderBar = () =>
  renderAsync(<FloatingTabBar state={{ index: 0, routes: [{ name: 'Browse' }] }} insets={{ bottom: 0 }} />, {
    wrapper: Providers,
  });

it('is frosted on iOS, and opaque on Android', async () => {
  await renderBar();
  const { backgroundColor } = screen.UNSAFE_getByProps({ role: 'tablist' }).props.style;
  expect({
    isBlurred: screen.UNSAFE_queryByType(BlurView) !== null,
    isOpaque: /^#\w{6}$/.test(backgroundColor),
  }).toEqual({ isBlurred: Platform.OS === 'ios', isOpaque: Platform.OS === 'android' });
});

it.each([
  [320, 'Covers'],
  [360, 'My covers'],
])('at %i points shows "%s", and keeps the whole name', async (width, label) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width } });
  await renderBar();
  expect(screen.getByLabelText('My covers')).toHaveTextContent(label);
});
