ALTER TABLE garages ADD markup_pct numeric(7, 3) CHECK (markup_pct >= 0);

-- A part whose min_qty is null is never low on stock.
ALTER TABLE parts
  DROP is_low_stock,
  ALTER min_qty DROP NOT NULL,
  ADD barcode text,
  ADD shelf text;
ALTER TABLE parts ADD is_low_stock boolean NOT NULL
  GENERATED ALWAYS AS (min_qty IS NOT NULL AND qty <= min_qty AND NOT is_archived) STORED;
CREATE INDEX parts_low_stock_idx ON parts (location_id, search_text, id) WHERE is_low_stock;

-- UPC-A, EAN-13 and GTIN-14 pad the same number with leading zeros.
CREATE INDEX parts_barcode_idx ON parts (location_id, ltrim(barcode, '0'));
ANALYZE parts;
