import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Chip } from './Chip';
import { IconAction } from './IconAction';
import { Providers } from './Providers';

const pressed = jest.fn();
const tap = (label, pageX) =>
  fireEventAsync.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: pageX } });
const pause = () => act(async () => jest.advanceTimersByTime(400));

beforeEach(async () => {
  pressed.mockClear();
  await renderAsync(
    <>
      <Chip label="first" onPress={() => pressed('first')} />
      <Chip label="second" onPress={() => pressed('second')} />
      <Chip label="box" selected onPress={() => pressed('box')} />
      <IconAction icon="chevron" label="next" repeats onPress={() => pressed('next')} />
    </>,
    { wrapper: Providers },
  );
  await pause();
});

it.each([
  ['count once on one button', ['first', 100], ['first', 100], ['first']],
  ['spare a button that came under the finger', ['first', 100], ['second', 110], ['first']],
  ['both count on neighbours', ['first', 100], ['second', 144], ['first', 'second']],
  ['both count on a checkbox', ['box', 100], ['box', 100], ['box', 'box']],
  ['both count on a stepper', ['next', 100], ['next', 100], ['next', 'next']],
  ['both count from a keyboard', ['first', 0], ['second', 0], ['first', 'second']],
])('two quick presses %s', async (_, one, other, expected) => {
  await tap(...one);
  await tap(...other);
  expect(pressed.mock.calls.flat()).toEqual(expected);
});

it('takes another tap on the same spot after a pause', async () => {
  await tap('first', 100);
  await pause();
  await tap('first', 100);
  expect(pressed).toHaveBeenCalledTimes(2);
});
