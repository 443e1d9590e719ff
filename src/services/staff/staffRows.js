/** Returns the columns of a `staff` row that may leave the service layer. */
export const omitPinHash = ({ id, name, role, storeId, canUseDrawer }) => ({
  id,
  name,
  role,
  storeId,
  canUseDrawer,
});
