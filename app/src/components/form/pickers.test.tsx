import { fireEvent, render, screen } from '@testing-library/react-native';
import Slider from '@react-native-community/slider';
import { Settings } from 'luxon';
import { pickDay, pickTime } from '../../../test/pickers';
import { DayInput } from './DayInput';
import { RadiusSlider } from './RadiusSlider';
import { TimeInput } from './TimeInput';

afterEach(() => {
  Settings.defaultZone = 'system';
});

describe.each(['Europe/Paris', 'America/New_York', 'Pacific/Auckland'])('on a phone in %s', (zone) => {
  const onChange = jest.fn();
  beforeEach(() => {
    Settings.defaultZone = zone;
    // Half past midnight in Paris, on the night when its clocks skip 02:30.
    jest.setSystemTime(new Date('2027-03-27T23:30:00Z'));
  });

  it('gives the day that was picked', async () => {
    render(<DayInput label="Expiry" value="" onChange={onChange} />);
    await pickDay('Expiry', '2027-06-30');

    expect(onChange).toHaveBeenLastCalledWith('2027-06-30');
  });

  it('gives the time that was picked', async () => {
    render(<TimeInput label="Start" value={null} onChange={onChange} />);
    await pickTime('Start', '02:30');

    expect(onChange).toHaveBeenLastCalledWith(150);
  });
});

it('shows the radius during a drag, and reports it once released', () => {
  const onChange = jest.fn();
  render(<RadiusSlider label="Radius" value={15} onChange={onChange} />);
  const slider = screen.UNSAFE_getByType(Slider);
  fireEvent(slider, 'slidingStart', 15);
  fireEvent(slider, 'valueChange', 42);
  expect(screen.getByText('42 km')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();

  fireEvent(slider, 'slidingComplete', 42);
  expect(onChange.mock.calls).toEqual([[42]]);
});
