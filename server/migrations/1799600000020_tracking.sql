-- The tracking page reads, as a guest, the one order whose token it was given,
-- and only the columns that it shows.
CREATE FUNCTION current_tracking_token() RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
  RETURN nullif(current_setting('kilau.tracking_token', true), '');

GRANT SELECT (
  business_id, id, branch_id, customer_id, tracking_token, order_number, status, due_date, due_at,
  subtotal, discount_amount, rounding_adjustment, total, paid_amount, payment_state
) ON orders TO kilau_guest;
GRANT SELECT (
  business_id, order_id, list_index, service_name, unit, quantity, measured_quantity, dimensions,
  unit_price, line_total
) ON order_lines TO kilau_guest;
GRANT SELECT (business_id, order_id, to_status, changed_at) ON status_events TO kilau_guest;
GRANT SELECT (business_id, id, name) ON customers TO kilau_guest;

CREATE POLICY guest_tracking ON orders FOR SELECT TO kilau_guest
  USING (tracking_token = (SELECT current_tracking_token()));

-- The policy above limits each subquery to that order.
CREATE POLICY guest_tracking ON order_lines FOR SELECT TO kilau_guest
  USING ((business_id, order_id) = (SELECT business_id, id FROM orders));
CREATE POLICY guest_tracking ON status_events FOR SELECT TO kilau_guest
  USING ((business_id, order_id) = (SELECT business_id, id FROM orders));
CREATE POLICY guest_tracking ON customers FOR SELECT TO kilau_guest
  USING ((business_id, id) = (SELECT business_id, customer_id FROM orders));
CREATE POLICY guest_tracking ON branches FOR SELECT TO kilau_guest
  USING ((business_id, id) = (SELECT business_id, branch_id FROM orders));
CREATE POLICY guest_tracking ON businesses FOR SELECT TO kilau_guest
  USING (id = (SELECT business_id FROM orders));

-- The customer keeps the first receipt, so its token leads to the latest
-- correction, unless that correction gave the order to another customer.
CREATE FUNCTION resolve_tracking_token(token text) RETURNS text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  WITH RECURSIVE corrections AS (
    SELECT business_id, customer_id, tracking_token, replaced_by_order_id, 0 AS depth
    FROM orders WHERE tracking_token = token
    UNION ALL
    SELECT orders.business_id, orders.customer_id, orders.tracking_token,
      orders.replaced_by_order_id, depth + 1
    FROM corrections JOIN orders
      ON orders.business_id = corrections.business_id
      AND orders.id = corrections.replaced_by_order_id
      AND orders.customer_id = corrections.customer_id
  )
  SELECT tracking_token FROM corrections ORDER BY depth DESC LIMIT 1
$$;
REVOKE EXECUTE ON FUNCTION resolve_tracking_token FROM PUBLIC;
GRANT EXECUTE ON FUNCTION resolve_tracking_token TO kilau_guest;
