-- The server's own time zone data, which loadTimeZones writes. PostgreSQL's can be of another version.
CREATE TABLE time_zones (
  -- In lower case, because zone names are case-insensitive.
  name text COLLATE "C" PRIMARY KEY,
  version text NOT NULL,
  transitions timestamptz[] NOT NULL,
  -- The later of the two local times of each transition.
  local_transitions timestamp[] NOT NULL,
  -- Element n applies before transition n, and the last element after all transitions.
  offset_seconds integer[] NOT NULL,
  CHECK (cardinality(offset_seconds) = cardinality(transitions) + 1)
-- Leaves the arrays uncompressed, so that a lookup does not copy them.
) WITH (toast_tuple_target = 8160);

CREATE FUNCTION to_local_time(time_zone text, instant timestamptz) RETURNS timestamp
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT timezone('UTC', instant)
      + offset_seconds[width_bucket(instant, transitions) + 1] * interval '1 second'
    FROM time_zones WHERE name = lower(time_zone COLLATE "C")
  );
END
$$;

-- A skipped local time moves forward by the gap. A repeated one is its first occurrence.
CREATE FUNCTION to_instant(time_zone text, local_time timestamp) RETURNS timestamptz
LANGUAGE plpgsql STABLE STRICT PARALLEL SAFE AS $$
BEGIN
  RETURN (
    SELECT timezone('UTC', local_time)
      - offset_seconds[width_bucket(local_time, local_transitions) + 1] * interval '1 second'
    FROM time_zones WHERE name = lower(time_zone COLLATE "C")
  );
END
$$;
