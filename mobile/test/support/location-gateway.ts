/** A null `position` means that the permission is denied. */
export function createLocationGateway({ position = null, isPermissionUndetermined = false } = {}) {
  return {
    isPermissionUndetermined: async () => isPermissionUndetermined,
    requestPosition: jest.fn(async () => position),
  };
}
