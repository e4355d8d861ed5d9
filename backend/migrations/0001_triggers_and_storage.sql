-- A command is inserted only while stays.version has the value that its access decision read.
-- These triggers increase it on every write that can change the stay's rights.
CREATE FUNCTION increase_stay_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version := OLD.version + 1;
  RETURN NEW;
END
$$;
--> statement-breakpoint
CREATE TRIGGER stays_version BEFORE UPDATE ON stays
  FOR EACH ROW EXECUTE FUNCTION increase_stay_version();
--> statement-breakpoint
CREATE FUNCTION increase_granted_stay_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE stays SET version = version + 1 WHERE id IN (NEW.stay_id, OLD.stay_id);
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER area_grants_stay_version AFTER INSERT OR UPDATE OR DELETE ON area_grants
  FOR EACH ROW EXECUTE FUNCTION increase_granted_stay_version();
--> statement-breakpoint
-- Deferred, because an area and its device reference each other.
ALTER TABLE areas ADD CONSTRAINT areas_device FOREIGN KEY (device_id, hotel_id)
  REFERENCES devices (id, hotel_id) DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
-- Free space in each page lets heartbeats and state reports update rows without index writes.
ALTER TABLE device_heartbeats SET (fillfactor = 45);
--> statement-breakpoint
ALTER TABLE devices SET (fillfactor = 80);
--> statement-breakpoint
-- target_id determines hotel_id. Otherwise the planner multiplies their selectivities, expects few
-- rows, and sorts an area's whole log for one page.
CREATE STATISTICS access_events_target_hotel (dependencies) ON hotel_id, target_id FROM access_events;
