CREATE TABLE expenses (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  version bigint NOT NULL,
  category text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  method payment_method NOT NULL,
  note text NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  stored_at timestamptz NOT NULL,
  business_date date NOT NULL,
  -- An ExpenseVoid, or null while the expense counts.
  voided jsonb,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches
);
CREATE INDEX ON expenses (business_id, branch_id, version, id);
CREATE INDEX ON expenses (business_id, business_date);

CREATE TABLE drawer_events (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  version bigint NOT NULL,
  kind text NOT NULL CHECK (kind IN ('open', 'cashIn', 'cashOut', 'close')),
  amount integer NOT NULL CHECK (amount >= 0),
  note text NOT NULL,
  -- A DrawerClosing: the entries that a close counted.
  closing jsonb,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  stored_at timestamptz NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches,
  CHECK ((kind = 'close') = (closing IS NOT NULL))
);
CREATE INDEX ON drawer_events (business_id, branch_id, version, id);

ALTER TABLE expenses ENABLE ROW LEVEL SECURITY;
ALTER TABLE drawer_events ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT ON expenses, drawer_events TO kilau_member;
GRANT UPDATE (version, stored_at, voided) ON expenses TO kilau_member;

CREATE POLICY member_access ON expenses TO kilau_member
  USING (
    business_id = (SELECT current_business_id())
    AND ((SELECT is_owner()) OR branch_id = (SELECT current_branch_id()))
  );
CREATE POLICY owner_void ON expenses AS RESTRICTIVE FOR UPDATE TO kilau_member
  USING ((SELECT is_owner()) AND voided IS NULL)
  WITH CHECK (voided IS NOT NULL);

CREATE POLICY member_access ON drawer_events TO kilau_member
  USING (
    business_id = (SELECT current_business_id())
    AND ((SELECT is_owner()) OR branch_id = (SELECT current_branch_id()))
  );
