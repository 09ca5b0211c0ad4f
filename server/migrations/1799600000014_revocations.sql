-- Tells every server instance to end the event streams of a member or session.
CREATE FUNCTION notify_access_revoked() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('access_revoked', OLD.id::text);
  RETURN NULL;
END
$$;

CREATE TRIGGER notify_deactivation AFTER UPDATE ON members
  FOR EACH ROW WHEN (OLD.active AND NOT NEW.active)
  EXECUTE FUNCTION notify_access_revoked();
CREATE TRIGGER notify_deletion AFTER DELETE ON members
  FOR EACH ROW EXECUTE FUNCTION notify_access_revoked();
CREATE TRIGGER notify_deletion AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_access_revoked();
