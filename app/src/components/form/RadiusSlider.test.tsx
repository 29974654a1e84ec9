import { fireEvent, render, screen } from '@testing-library/react-native';
import { RadiusSlider } from './RadiusSlider';

it.each([
  [15, 'increment', 16],
  [15, 'decrement', 14],
  [100, 'increment', 100],
  [1, 'decrement', 1],
])('speaks %i km, which a screen reader’s %s makes %i', (km, actionName, adjustedKm) => {
  const onChange = jest.fn();
  render(<RadiusSlider label="Radius" value={km} onChange={onChange} />);
  const slider = screen.getByRole('adjustable', { name: 'Radius', value: { text: `${km} km` } });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange.mock.calls).toEqual([[adjustedKm]]);
});
