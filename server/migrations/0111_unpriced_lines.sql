-- Set for a line that a mechanic without the billing permission added at the price 0.
ALTER TABLE line_items ADD is_unpriced boolean NOT NULL DEFAULT false;
