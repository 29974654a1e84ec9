/** react-native-maps has no web build. */
export const VenueMap = () => null;
