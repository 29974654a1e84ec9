/** A phone has every screen and its stored account from the start. */
export const fetchAhead: (isSignedIn: boolean) => void = () => undefined;
