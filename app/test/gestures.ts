import { fireEventAsync, screen } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

/** Waits until this text is on the screen. */
export const sees = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Text that would do harm if it were read as markup, a template or a replacement pattern. */
export const AWKWARD_TEXT = `<b>L'été</b> 100% {{name}} $t(common.save) $& 💪`;
