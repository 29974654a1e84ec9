export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const corners = { control: 12, panel: 16, card: 20, hero: 24, round: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 48;

/** On a wide window the app keeps to a column of this width. */
export const PHONE_WIDTH = 480;
/** The column's width on the staff's screens. */
export const DESK_WIDTH = 840;
