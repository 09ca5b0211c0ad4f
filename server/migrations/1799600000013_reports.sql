-- The sums of the ReportContributions of all orders and expenses.
CREATE TABLE report_rollups (
  business_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  amount bigint NOT NULL,
  quantity_hundredths bigint NOT NULL,
  order_count bigint NOT NULL,
  order_total bigint NOT NULL,
  discount_total bigint NOT NULL,
  rounding_total bigint NOT NULL,
  outstanding_amount bigint NOT NULL,
  date date NOT NULL,
  dimension text COLLATE "C" NOT NULL,
  key text COLLATE "C" NOT NULL,
  PRIMARY KEY (business_id, dimension, date, branch_id, key)
) WITH (fillfactor = 80);

ALTER TABLE report_rollups ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON report_rollups TO kilau_member;
CREATE POLICY owner_read ON report_rollups FOR SELECT TO kilau_member
  USING (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));

-- An upsert needs the right to read the row, which an employee must not have.
CREATE FUNCTION add_report_contributions(contributions jsonb) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO report_rollups AS rollup (
    business_id, branch_id, date, dimension, key, amount, quantity_hundredths, order_count,
    order_total, discount_total, rounding_total, outstanding_amount
  )
  SELECT current_business_id(), contribution.*
  FROM jsonb_to_recordset(contributions) AS contribution (
    "branchId" uuid, date date, dimension text, key text, amount bigint,
    "quantityHundredths" bigint, "orderCount" bigint, "orderTotal" bigint,
    "discountTotal" bigint, "roundingTotal" bigint, "outstandingAmount" bigint
  )
  WHERE is_owner() OR contribution."branchId" = current_branch_id()
  ON CONFLICT (business_id, dimension, date, branch_id, key) DO UPDATE SET
    amount = rollup.amount + excluded.amount,
    quantity_hundredths = rollup.quantity_hundredths + excluded.quantity_hundredths,
    order_count = rollup.order_count + excluded.order_count,
    order_total = rollup.order_total + excluded.order_total,
    discount_total = rollup.discount_total + excluded.discount_total,
    rounding_total = rollup.rounding_total + excluded.rounding_total,
    outstanding_amount = rollup.outstanding_amount + excluded.outstanding_amount;
END
$$;
REVOKE EXECUTE ON FUNCTION add_report_contributions FROM PUBLIC;
GRANT EXECUTE ON FUNCTION add_report_contributions TO kilau_member;

CREATE TABLE activity_entries (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  branch_id uuid,
  kind text NOT NULL,
  amount bigint,
  reference_amount bigint,
  order_id uuid,
  order_number text,
  subject text,
  note text NOT NULL,
  member_id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  occurred_at timestamptz NOT NULL,
  business_date date NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON activity_entries (business_id, business_date, occurred_at);

ALTER TABLE activity_entries ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT ON activity_entries TO kilau_member;
GRANT INSERT ON activity_entries TO kilau_guest;

CREATE POLICY owner_read ON activity_entries FOR SELECT TO kilau_member
  USING (business_id = (SELECT current_business_id()) AND (SELECT is_owner()));
CREATE POLICY member_insert ON activity_entries FOR INSERT TO kilau_member
  WITH CHECK (
    business_id = (SELECT current_business_id())
    AND ((SELECT is_owner()) OR branch_id = (SELECT current_branch_id()))
  );
-- Redeeming an invite and deleting an account are staff changes.
CREATE POLICY guest_insert ON activity_entries FOR INSERT TO kilau_guest
  WITH CHECK (business_id = (SELECT current_business_id()) AND kind ^@ 'staff');
