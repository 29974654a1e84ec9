import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { VenueMap } from './VenueMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function mapWithKeysFor(platformsWithMap) {
  Constants.expoConfig.extra = { platformsWithMap };
  render(<VenueMap point={{ lat: 48.86, lng: 2.37 }} label="Sample studio" />);
  return screen.UNSAFE_queryByType('MapView');
}

it('shows the venue on Google’s map', () => {
  expect(mapWithKeysFor([Platform.OS]).props).toMatchObject({
    provider: 'google',
    region: { latitude: 48.86, longitude: 2.37 },
  });
});

it('shows no map when only the other platform has a key', () => {
  expect(mapWithKeysFor([Platform.OS === 'ios' ? 'android' : 'ios'])).toBeNull();
});
