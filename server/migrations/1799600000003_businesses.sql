-- One row. A restore replaces the value, which makes phones reload their cache.
CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE businesses (
  id uuid PRIMARY KEY,
  version bigint NOT NULL,
  name text NOT NULL,
  language text NOT NULL CHECK (language IN ('en', 'id')),
  rounding_mode text NOT NULL DEFAULT 'off' CHECK (rounding_mode IN ('off', 'up', 'down')),
  rounding_multiple integer NOT NULL DEFAULT 500 CHECK (rounding_multiple > 0),
  receipt_header text NOT NULL DEFAULT '',
  receipt_footer text NOT NULL DEFAULT '',
  fragrances text[] NOT NULL DEFAULT '{}',
  employees_can_correct_orders boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Separate from businesses because every member writes it. The row's lock
-- orders the commits of one business.
CREATE TABLE business_counters (
  business_id uuid PRIMARY KEY REFERENCES businesses,
  version bigint NOT NULL DEFAULT 0,
  device_count integer NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

CREATE TABLE branches (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version bigint NOT NULL,
  name text NOT NULL,
  branch_code text NOT NULL,
  address text NOT NULL,
  phone text NOT NULL DEFAULT '',
  time_zone text NOT NULL CHECK (time_zone IN ('Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura')),
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, branch_code)
);

-- user_id is null after the account was deleted; the member stays in the books.
CREATE TABLE members (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version bigint NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  role text NOT NULL CHECK (role IN ('owner', 'employee')),
  branch_id uuid,
  display_name text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  PRIMARY KEY (business_id, id),
  UNIQUE (user_id, business_id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches,
  CHECK ((role = 'owner') = (branch_id IS NULL))
);
CREATE UNIQUE INDEX members_active_user ON members (user_id) WHERE active;

CREATE TABLE invites (
  business_id uuid NOT NULL,
  code text NOT NULL UNIQUE,
  branch_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  used_by uuid,
  PRIMARY KEY (business_id, code),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches
);

CREATE TABLE devices (
  business_id uuid NOT NULL REFERENCES businesses,
  installation_id uuid NOT NULL,
  device_code text NOT NULL,
  PRIMARY KEY (business_id, installation_id),
  UNIQUE (business_id, device_code)
);

CREATE TABLE device_syncs (
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  installation_id uuid NOT NULL,
  member_id uuid NOT NULL,
  synced_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, branch_id, installation_id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches,
  FOREIGN KEY (business_id, installation_id) REFERENCES devices,
  FOREIGN KEY (business_id, member_id) REFERENCES members
);

CREATE TABLE services (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version bigint NOT NULL,
  name text NOT NULL,
  unit text NOT NULL CHECK (unit IN ('kg', 'item', 'm2')),
  price integer NOT NULL CHECK (price >= 0),
  branch_prices jsonb NOT NULL DEFAULT '[]',
  minimum_quantity numeric(5, 2),
  estimated_days integer NOT NULL,
  turnaround_hours integer,
  icon_name text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  deleted boolean NOT NULL DEFAULT false,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON services (business_id, version, id);

CREATE TABLE message_templates (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  version bigint NOT NULL,
  status text NOT NULL CHECK (
    status IN ('received', 'processing', 'done', 'delivered', 'void', 'uncollected', 'unpaid')
  ),
  body text NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, status)
);

ALTER TABLE sync_epoch ENABLE ROW LEVEL SECURITY;
ALTER TABLE businesses ENABLE ROW LEVEL SECURITY;
ALTER TABLE business_counters ENABLE ROW LEVEL SECURITY;
ALTER TABLE branches ENABLE ROW LEVEL SECURITY;
ALTER TABLE members ENABLE ROW LEVEL SECURITY;
ALTER TABLE invites ENABLE ROW LEVEL SECURITY;
ALTER TABLE devices ENABLE ROW LEVEL SECURITY;
ALTER TABLE device_syncs ENABLE ROW LEVEL SECURITY;
ALTER TABLE services ENABLE ROW LEVEL SECURITY;
ALTER TABLE message_templates ENABLE ROW LEVEL SECURITY;

-- Members

GRANT SELECT, UPDATE ON businesses, business_counters, message_templates TO kilau_member;
GRANT SELECT, INSERT, UPDATE ON branches, invites, device_syncs, services TO kilau_member;
GRANT SELECT, UPDATE (version, branch_id, active) ON members TO kilau_member;
GRANT SELECT, INSERT ON devices TO kilau_member;

CREATE POLICY member_read ON businesses FOR SELECT TO kilau_member
  USING (id = (SELECT current_business_id()));
CREATE POLICY owner_write ON businesses FOR UPDATE TO kilau_member
  USING (id = (SELECT current_business_id()) AND (SELECT is_owner()));

CREATE POLICY member_access ON business_counters TO kilau_member
  USING (business_id = (SELECT current_business_id()));

CREATE POLICY member_access ON branches TO kilau_member
  USING (
    business_id = (SELECT current_business_id())
    AND ((SELECT is_owner()) OR id = (SELECT current_branch_id()))
  )
  WITH CHECK (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));

-- An order's timeline names people who have since moved to another branch.
CREATE POLICY member_read ON members FOR SELECT TO kilau_member
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY owner_write ON members FOR UPDATE TO kilau_member
  USING (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));

CREATE POLICY owner_access ON invites TO kilau_member
  USING (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));

CREATE POLICY member_access ON devices TO kilau_member
  USING (business_id = (SELECT current_business_id()));

CREATE POLICY member_access ON device_syncs TO kilau_member
  USING (
    business_id = (SELECT current_business_id())
    AND ((SELECT is_owner()) OR branch_id = (SELECT current_branch_id()))
  );

CREATE POLICY member_read ON services FOR SELECT TO kilau_member
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY owner_insert ON services FOR INSERT TO kilau_member
  WITH CHECK (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));
CREATE POLICY owner_update ON services FOR UPDATE TO kilau_member
  USING (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));

CREATE POLICY member_read ON message_templates FOR SELECT TO kilau_member
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY owner_write ON message_templates FOR UPDATE TO kilau_member
  USING (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));

-- Guests: creating a business, redeeming an invite and deleting an account

GRANT SELECT, INSERT ON businesses, branches TO kilau_guest;
GRANT INSERT ON message_templates TO kilau_guest;
GRANT SELECT, INSERT, UPDATE (version) ON business_counters TO kilau_guest;
GRANT SELECT, INSERT, UPDATE (version, branch_id, active) ON members TO kilau_guest;
GRANT SELECT, UPDATE (used_by) ON invites TO kilau_guest;

CREATE POLICY guest_access ON businesses TO kilau_guest
  USING (id = (SELECT current_business_id()));
CREATE POLICY guest_access ON business_counters TO kilau_guest
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY guest_access ON branches TO kilau_guest
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY guest_access ON message_templates TO kilau_guest
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY guest_access ON members TO kilau_guest
  USING (user_id = (SELECT current_user_id()))
  WITH CHECK (user_id = (SELECT current_user_id()) AND business_id = (SELECT current_business_id()));
CREATE POLICY guest_access ON invites TO kilau_guest
  USING (code = (SELECT current_setting('kilau.invite_code', true)));

-- Locks and increments the current business's version counter, and tells the
-- event streams at commit.
CREATE FUNCTION increment_version() RETURNS bigint LANGUAGE plpgsql AS $$
DECLARE
  new_version bigint;
BEGIN
  UPDATE business_counters SET version = version + 1
  WHERE business_id = current_business_id()
  RETURNING version INTO new_version;
  PERFORM pg_notify('business_changed', current_business_id()::text);
  RETURN new_version;
END
$$;

-- Resolves a session to its active member and sets the transaction's context.
-- Returns no row for a revoked session, and a null member_id without a member.
CREATE FUNCTION enter_member_context(session_id uuid, is_write boolean)
RETURNS TABLE (
  member_id uuid, business_id uuid, role text, branch_id uuid, display_name text,
  version bigint, epoch uuid
)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT members.id, members.business_id, members.role, members.branch_id,
    members.display_name, (SELECT sync_epoch.epoch FROM sync_epoch)
  INTO member_id, business_id, role, branch_id, display_name, epoch
  FROM sessions
  LEFT JOIN members ON members.user_id = sessions.user_id AND members.active
  WHERE sessions.id = session_id;
  IF NOT FOUND THEN
    RETURN;
  END IF;

  IF member_id IS NOT NULL THEN
    PERFORM
      set_config('kilau.business_id', business_id::text, true),
      set_config('kilau.branch_id', coalesce(branch_id::text, ''), true),
      set_config('kilau.role', role, true);
    IF is_write THEN
      version := increment_version();
    ELSE
      SELECT business_counters.version INTO version FROM business_counters
      WHERE business_counters.business_id = enter_member_context.business_id;
    END IF;
  END IF;
  RETURN NEXT;
END
$$;
REVOKE EXECUTE ON FUNCTION enter_member_context FROM PUBLIC;
GRANT EXECUTE ON FUNCTION enter_member_context TO kilau_member;

-- Erases the business that the current user owns. No role has DELETE on the
-- books, so this is the only way to remove them. It covers every table with a
-- business_id in one statement, so foreign keys are checked only at its end.
CREATE FUNCTION delete_owned_business() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  owned_business_id uuid;
  deletions text;
BEGIN
  SELECT business_id INTO STRICT owned_business_id FROM members
  WHERE user_id = current_user_id() AND role = 'owner' AND active;

  SELECT string_agg(format('%I AS (DELETE FROM %I WHERE business_id = $1)', 'deleted_' || relname, relname), ', ')
  INTO deletions
  FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attname = 'business_id';

  EXECUTE format('WITH %s DELETE FROM businesses WHERE id = $1', deletions) USING owned_business_id;
END
$$;
REVOKE EXECUTE ON FUNCTION delete_owned_business FROM PUBLIC;
GRANT EXECUTE ON FUNCTION delete_owned_business TO kilau_guest;
