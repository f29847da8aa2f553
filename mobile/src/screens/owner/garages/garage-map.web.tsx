/** react-native-maps does not support browsers, so the web build renders only the list. */
export const GarageMap = null;
