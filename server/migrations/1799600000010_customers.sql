CREATE TABLE customers (
  business_id uuid NOT NULL REFERENCES businesses,
  id uuid NOT NULL,
  version bigint NOT NULL,
  name text NOT NULL,
  -- The name as normalizeSearchText returns it.
  search_name text NOT NULL,
  phone text,
  address text NOT NULL,
  note text NOT NULL,
  archived boolean NOT NULL,
  has_orders boolean NOT NULL,
  deleted boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (business_id, id)
);
CREATE INDEX ON customers (business_id, version, id);

-- Under row-level security only a prefix search can use an index. A customer
-- therefore has one term for the phone number and one for each word of the name
-- with the words after it: 'bu siti rahma', 'siti rahma' and 'rahma'.
CREATE TABLE customer_search_terms (
  business_id uuid NOT NULL,
  term text COLLATE "C" NOT NULL,
  customer_id uuid NOT NULL,
  PRIMARY KEY (business_id, term, customer_id)
);

CREATE FUNCTION get_search_terms(customer customers) RETURNS SETOF text
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_to_string(words[word_index:], ' ')
  FROM string_to_array(customer.search_name, ' ') AS words,
    generate_subscripts(words, 1) AS word_index
  UNION
  SELECT customer.phone WHERE customer.phone IS NOT NULL
$$;

CREATE FUNCTION replace_search_terms() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM customer_search_terms
    WHERE business_id = OLD.business_id
      AND term = ANY (ARRAY(SELECT get_search_terms(OLD)))
      AND customer_id = OLD.id;
  END IF;
  INSERT INTO customer_search_terms (business_id, term, customer_id)
  SELECT NEW.business_id, term, NEW.id FROM get_search_terms(NEW) AS term;
  RETURN NULL;
END
$$;

REVOKE EXECUTE ON FUNCTION replace_search_terms FROM PUBLIC;

CREATE TRIGGER insert_search_terms AFTER INSERT ON customers
  FOR EACH ROW EXECUTE FUNCTION replace_search_terms();
CREATE TRIGGER update_search_terms AFTER UPDATE ON customers
  FOR EACH ROW
  WHEN ((OLD.search_name, OLD.phone) IS DISTINCT FROM (NEW.search_name, NEW.phone))
  EXECUTE FUNCTION replace_search_terms();

ALTER TABLE customers ENABLE ROW LEVEL SECURITY;
ALTER TABLE customer_search_terms ENABLE ROW LEVEL SECURITY;

GRANT SELECT, INSERT, UPDATE ON customers TO kilau_member;
GRANT SELECT ON customer_search_terms TO kilau_member;

CREATE POLICY member_access ON customers TO kilau_member
  USING (business_id = (SELECT current_business_id()));
CREATE POLICY member_read ON customer_search_terms FOR SELECT TO kilau_member
  USING (business_id = (SELECT current_business_id()));
