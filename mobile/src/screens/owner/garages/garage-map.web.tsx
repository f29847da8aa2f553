/** react-native-maps does not support browsers, so the web client offers the list alone. */
export const GarageMap = null;
