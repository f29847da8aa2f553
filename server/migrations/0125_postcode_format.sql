-- Applies formatPostcode to stored locations. Issued invoices keep their snapshot of the seller.
UPDATE locations
SET postcode = regexp_replace(upper(replace(postcode, ' ', '')), '(...)$', ' \1')
WHERE upper(replace(postcode, ' ', '')) ~ CASE country_code
  WHEN 'CA' THEN '^[A-Z]\d[A-Z]\d[A-Z]\d$'
  WHEN 'GB' THEN '^[A-Z]{1,2}\d[A-Z\d]?\d[A-Z]{2}$'
END;
