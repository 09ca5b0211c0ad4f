CREATE DOMAIN payment_method AS text
  CHECK (VALUE IN ('cash', 'transfer', 'ewallet', 'other'));
CREATE DOMAIN order_status AS text
  CHECK (VALUE IN ('received', 'processing', 'done', 'delivered', 'void'));

CREATE TABLE orders (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  customer_id uuid NOT NULL,
  created_by uuid NOT NULL,
  version bigint NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- The server's time at the last change; updated_at is the phone's.
  stored_at timestamptz NOT NULL,
  business_date date NOT NULL,
  -- Not unique: a cloned phone repeats numbers, and its orders are still real.
  order_number text COLLATE "C" NOT NULL,
  tracking_token text COLLATE "C" NOT NULL UNIQUE,
  discount_type text NOT NULL,
  discount_value numeric NOT NULL,
  rounding_mode text NOT NULL,
  rounding_multiple integer NOT NULL,
  subtotal integer NOT NULL,
  discount_amount integer NOT NULL,
  rounding_adjustment integer NOT NULL,
  total integer NOT NULL,
  paid_amount integer NOT NULL,
  carried_amount bigint NOT NULL,
  payment_state text NOT NULL,
  status order_status NOT NULL,
  -- The result of isOrderSettled.
  is_settled boolean NOT NULL,
  note text NOT NULL,
  due_date date NOT NULL,
  due_at timestamptz,
  piece_count integer,
  fragrance text,
  rack_location text,
  collector_name text,
  opened_messages jsonb NOT NULL,
  void_reason text,
  replaces_order_id uuid,
  replaced_by_order_id uuid,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, id, branch_id),
  FOREIGN KEY (business_id, branch_id) REFERENCES branches,
  FOREIGN KEY (business_id, customer_id) REFERENCES customers,
  CHECK (paid_amount BETWEEN 0 AND total)
);
CREATE INDEX ON orders (business_id, branch_id, version, id);
CREATE INDEX ON orders (business_id, branch_id, version, id) WHERE NOT is_settled;
CREATE INDEX ON orders (business_id, business_date, created_at, branch_id);
CREATE INDEX ON orders (business_id, customer_id);
CREATE INDEX ON orders (business_id, order_number);

-- In the child tables, list_index is the row's index in the order's array.

CREATE TABLE order_lines (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  order_id uuid NOT NULL,
  list_index integer NOT NULL,
  -- No foreign key: applyMutation checks it, and a service is never removed.
  service_id uuid NOT NULL,
  service_name text NOT NULL,
  unit text NOT NULL,
  quantity numeric NOT NULL,
  unit_price integer NOT NULL,
  line_total integer NOT NULL,
  measured_quantity numeric,
  dimensions jsonb,
  list_price integer,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, branch_id, order_id) REFERENCES orders (business_id, branch_id, id)
);
CREATE INDEX ON order_lines (business_id, order_id);
CREATE INDEX ON order_lines (business_id, service_id);

-- amount and excess_amount are the split at arrival. A later reversal can change
-- the split, so readers apply allocatePayments.
CREATE TABLE payments (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  order_id uuid NOT NULL,
  list_index integer NOT NULL,
  amount integer NOT NULL,
  excess_amount integer NOT NULL,
  business_date date NOT NULL,
  paid_at timestamptz NOT NULL,
  received_by uuid NOT NULL,
  method payment_method NOT NULL,
  carried_from_payment_id uuid,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, branch_id, order_id) REFERENCES orders (business_id, branch_id, id)
);
CREATE INDEX ON payments (business_id, order_id);
CREATE INDEX ON payments (business_id, business_date);

CREATE TABLE payment_reversals (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  order_id uuid NOT NULL,
  list_index integer NOT NULL,
  payment_id uuid NOT NULL,
  reason text NOT NULL,
  reversed_by uuid NOT NULL,
  reversed_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id),
  UNIQUE (business_id, payment_id),
  FOREIGN KEY (business_id, branch_id, order_id) REFERENCES orders (business_id, branch_id, id),
  FOREIGN KEY (business_id, payment_id) REFERENCES payments
);
CREATE INDEX ON payment_reversals (business_id, order_id);

CREATE TABLE refunds (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  order_id uuid NOT NULL,
  list_index integer NOT NULL,
  amount integer NOT NULL,
  method payment_method NOT NULL,
  refunded_by uuid NOT NULL,
  refunded_at timestamptz NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, branch_id, order_id) REFERENCES orders (business_id, branch_id, id)
);
CREATE INDEX ON refunds (business_id, order_id);
CREATE INDEX ON refunds (business_id, business_date);

CREATE TABLE status_events (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  branch_id uuid NOT NULL,
  order_id uuid NOT NULL,
  list_index integer NOT NULL,
  from_status order_status,
  to_status order_status NOT NULL,
  changed_by uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id),
  FOREIGN KEY (business_id, branch_id, order_id) REFERENCES orders (business_id, branch_id, id)
);
CREATE INDEX ON status_events (business_id, order_id);

-- Every table is append-only. An order's number, prices and totals are too.
GRANT SELECT, INSERT
  ON orders, order_lines, payments, payment_reversals, refunds, status_events
  TO kilau_member;
GRANT UPDATE (
  version, updated_at, stored_at, paid_amount, carried_amount, payment_state, status, is_settled,
  note, due_date, due_at, piece_count, fragrance, rack_location, collector_name, opened_messages,
  void_reason, replaced_by_order_id
) ON orders TO kilau_member;

DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY[
    'orders', 'order_lines', 'payments', 'payment_reversals', 'refunds', 'status_events'
  ] LOOP
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
    EXECUTE format(
      'CREATE POLICY member_access ON %I TO kilau_member USING (
         business_id = (SELECT current_business_id())
         AND ((SELECT is_owner()) OR branch_id = (SELECT current_branch_id()))
       )',
      table_name
    );
  END LOOP;
END
$$;

-- An offline order brings a deleted service back as inactive. This is the only
-- change to a service that an employee can make.
CREATE FUNCTION restore_services(service_ids uuid[]) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  UPDATE services
  SET deleted = false, active = false, version = business_counters.version
  FROM business_counters
  WHERE services.business_id = current_business_id()
    AND business_counters.business_id = services.business_id
    AND services.id = ANY (service_ids)
    AND services.deleted
$$;
REVOKE EXECUTE ON FUNCTION restore_services FROM PUBLIC;
GRANT EXECUTE ON FUNCTION restore_services TO kilau_member;

-- Kept permanently, so that a resent mutation never has a second effect. Every
-- member reads every row: an id stays known after its author changes branch.
CREATE TABLE applied_mutations (
  business_id uuid NOT NULL,
  id uuid NOT NULL,
  member_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  applied_at timestamptz NOT NULL DEFAULT now(),
  type text NOT NULL,
  PRIMARY KEY (business_id, id)
);
ALTER TABLE applied_mutations ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON applied_mutations TO kilau_member;
CREATE POLICY member_access ON applied_mutations TO kilau_member
  USING (business_id = (SELECT current_business_id()));
