-- Roles belong to the cluster, so other databases may have created them or may
-- be creating them now. This file is idempotent: run it before pg_restore too.
--
-- kilau_member: every request of a business's member.
-- kilau_guest:  work that has no member yet, such as sign-in.
DO $$
DECLARE
  role_name text;
  -- From PostgreSQL 16, membership alone does not permit SET ROLE.
  required_privilege text := CASE
    WHEN current_setting('server_version_num')::integer >= 160000 THEN 'SET'
    ELSE 'MEMBER'
  END;
BEGIN
  FOREACH role_name IN ARRAY ARRAY['kilau_member', 'kilau_guest'] LOOP
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = role_name) THEN
      BEGIN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
      EXCEPTION WHEN duplicate_object OR unique_violation THEN
        NULL;
      END;
    END IF;
    IF NOT pg_has_role(current_user, role_name, required_privilege) THEN
      BEGIN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      EXCEPTION
        WHEN unique_violation THEN
          NULL;
        -- From PostgreSQL 16, CREATEROLE covers only the account's own roles.
        WHEN insufficient_privilege THEN
          RAISE 'Another account created role %. As a superuser, run: GRANT kilau_member, kilau_guest TO %',
            role_name, quote_ident(current_user);
      END;
    END IF;
  END LOOP;
END
$$;
