CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
-- The minutes of the week that a slot occupies, counted from Monday 00:00. The second range is
-- the first moved back one week, so a class that runs from Sunday into Monday meets Monday's.
CREATE FUNCTION get_week_minutes(weekday integer, start_time time, end_time time)
RETURNS int4multirange LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
  SELECT int4multirange(
    int4range(start_minute, end_minute),
    int4range(start_minute - 10080, end_minute - 10080)
  )
  FROM (
    SELECT
      (weekday - 1) * 1440 + extract(epoch FROM start_time)::integer / 60 AS start_minute,
      (weekday - 1 + (end_time < start_time)::integer) * 1440 + extract(epoch FROM end_time)::integer / 60 AS end_minute
  ) AS bounds
$$;
--> statement-breakpoint
ALTER TABLE class_slots ADD CONSTRAINT class_slots_no_overlap
  EXCLUDE USING gist (gym_id WITH =, get_week_minutes(weekday, start_time, end_time) WITH &&)
  WHERE (deleted_at IS NULL);
