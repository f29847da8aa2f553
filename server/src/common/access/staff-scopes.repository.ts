/** A row of the `staff_scopes` view as a `Staff` object. */
export const STAFF_JSON = `json_build_object(
  'id', id, 'userId', user_id, 'name', name,
  'garageId', garage_id, 'role', role, 'locationIds', location_ids)`;
