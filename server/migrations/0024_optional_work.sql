ALTER TABLE line_items
  ADD is_optional boolean NOT NULL DEFAULT false CHECK (NOT is_optional OR kind <> 'discount'),
  -- True once this declined line was added to a later job of the vehicle, or dismissed there.
  ADD is_offer_closed boolean NOT NULL DEFAULT false;

-- The declined line IDs and the approved totals. NULL unless only some lines were approved.
ALTER TABLE estimates
  ADD partial_approval jsonb CHECK (partial_approval IS NULL OR status = 'approved');

-- The usual parts, as { sku, name, qty }. Each location resolves a SKU to its own part.
ALTER TABLE services ADD parts jsonb NOT NULL DEFAULT '[]';
