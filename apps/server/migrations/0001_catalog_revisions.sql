-- Numbers every change to an event or venue, so that each server's search index can follow.
CREATE SEQUENCE catalog_revision;
--> statement-breakpoint
CREATE FUNCTION note_catalog_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock of catalogWrite: with it, revisions commit in order and a follower misses none.
  PERFORM pg_advisory_xact_lock(7002);
  PERFORM pg_notify('catalog_changed', '');
  IF TG_OP = 'DELETE' THEN
    INSERT INTO catalog_removals (revision, id) VALUES (nextval('catalog_revision'), OLD.id);
    DELETE FROM favorites WHERE target_id = OLD.id;
    RETURN OLD;
  END IF;
  NEW.revision := nextval('catalog_revision');
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER venue_changed BEFORE INSERT OR UPDATE OR DELETE ON venues
  FOR EACH ROW EXECUTE FUNCTION note_catalog_change();
--> statement-breakpoint
CREATE TRIGGER event_added_or_deleted BEFORE INSERT OR DELETE ON events
  FOR EACH ROW EXECUTE FUNCTION note_catalog_change();
--> statement-breakpoint
-- A ticket sale changes only "sold", and must not wait for the catalog's lock.
CREATE TRIGGER event_changed BEFORE UPDATE ON events
  FOR EACH ROW WHEN (to_jsonb(OLD) - 'sold' <> to_jsonb(NEW) - 'sold')
  EXECUTE FUNCTION note_catalog_change();
