-- An owner's odometer excludes the readings of a job whose customer is someone else.
-- PL/pgSQL keeps the query's plan for the session, also when another function calls this one.
CREATE OR REPLACE FUNCTION get_odometer(target_vehicle_id uuid, target_unit text) RETURNS integer
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (
    SELECT convert_distance(value, unit, target_unit)
    FROM vehicles
    JOIN odometer_readings AS readings ON readings.vehicle_id = ANY (
      target_vehicle_id || ARRAY(SELECT id FROM vehicles WHERE linked_vehicle_id = target_vehicle_id)
    )
    WHERE vehicles.id = target_vehicle_id AND (readings.vehicle_id = target_vehicle_id OR (
      SELECT (SELECT linked_user_id FROM customers WHERE id = customer_id)
        IS DISTINCT FROM vehicles.owner_user_id
      FROM jobs
      WHERE id = coalesce(
        readings.job_id, (SELECT job_id FROM service_records WHERE id = readings.service_record_id)
      )
    ) IS NOT TRUE)
    ORDER BY read_at DESC, readings.sequence_number DESC
    LIMIT 1
  );
END $$;
