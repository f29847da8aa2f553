/** A browser offers no scanning, because expo-camera loads its decoder from a CDN there. */
export const scannerGateway = null;
