-- A change of type with USING rewrites a table once, and leaves no dead rows as UPDATE would.

-- { taxes, isTaxInclusive, isTaxExempt }. NULL until the first estimate: the current settings apply.
ALTER TABLE jobs RENAME fixed_tax_rate_pct TO tax_settings;
ALTER TABLE jobs ALTER tax_settings TYPE jsonb USING CASE WHEN tax_settings IS NOT NULL THEN
  jsonb_build_object('isTaxInclusive', false, 'isTaxExempt', false, 'taxes', jsonb_build_array(
    jsonb_build_object('name', 'Tax', 'ratePct', tax_settings,
      'lineKinds', '["labour", "part", "fee", "sublet"]'::jsonb)))
END;

ALTER TABLE line_items
  DROP CONSTRAINT line_items_kind_check,
  ADD CHECK (kind IN ('labour', 'part', 'fee', 'sublet', 'discount')),
  -- A fee without a group is an automatic fee.
  DROP CONSTRAINT line_items_check5,
  ADD CONSTRAINT line_items_group_check CHECK (group_id IS NOT NULL OR kind IN ('discount', 'fee')),
  -- NULL for a discount that is split over all its lines.
  ALTER taxable DROP NOT NULL,
  ADD CONSTRAINT line_items_taxable_check CHECK (taxable IS NOT NULL OR kind = 'discount'),
  -- When set, the line's amount is calculated from its work, and unit_price and total are unused.
  ADD rate_pct numeric(6, 3) CONSTRAINT line_items_rate_pct_check
    CHECK (rate_pct IS NULL OR kind IN ('discount', 'fee')),
  ADD max_amount numeric(16, 3),
  -- The kinds that an automatic fee applies to. NULL for all.
  ADD line_kinds text[],
  -- True for a fee that got its own group: its rate applies to the whole job.
  ADD is_job_wide boolean NOT NULL DEFAULT false,
  ALTER approved_values TYPE jsonb USING '{"ratePct": null, "maxAmount": null}' || approved_values,
  ALTER previous_values TYPE jsonb USING '{"ratePct": null, "maxAmount": null}' || previous_values;

CREATE FUNCTION pg_temp.add_rate_fields(lines jsonb) RETURNS jsonb LANGUAGE sql AS $$
  SELECT coalesce(jsonb_agg(
    rate_fields || CASE jsonb_typeof(line -> 'previousValues')
      WHEN 'object' THEN jsonb_set(line, '{previousValues}', rate_fields || (line -> 'previousValues'))
      ELSE line
    END ORDER BY line_number), '[]')
  FROM jsonb_array_elements(lines) WITH ORDINALITY AS items (line, line_number),
    CAST('{"ratePct": null, "maxAmount": null}' AS jsonb) AS rate_fields
$$;

CREATE FUNCTION pg_temp.sum_taxable_lines(lines jsonb, declined_ids jsonb DEFAULT '[]')
RETURNS numeric LANGUAGE sql AS $$
  SELECT greatest(sum(total), 0)
  FROM jsonb_to_recordset(lines) AS line (id text, total numeric, taxable boolean)
  WHERE taxable AND NOT declined_ids ? id
$$;

CREATE FUNCTION pg_temp.build_taxes(rate_pct numeric, taxable_amount numeric, amount numeric)
RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_build_array(jsonb_build_object(
    'name', 'Tax', 'ratePct', rate_pct, 'taxableAmount', taxable_amount, 'amount', amount))
$$;

ALTER TABLE estimates
  ADD taxes jsonb,
  ADD is_tax_inclusive boolean NOT NULL DEFAULT false,
  ADD is_tax_exempt boolean NOT NULL DEFAULT false;
ALTER TABLE estimates
  ALTER taxes TYPE jsonb USING pg_temp.build_taxes(tax_rate_pct, pg_temp.sum_taxable_lines(lines), tax),
  ALTER taxes SET NOT NULL,
  ALTER lines TYPE jsonb USING pg_temp.add_rate_fields(lines);

UPDATE estimates SET partial_approval = partial_approval
  || jsonb_build_object('isTaxInclusive', false, 'isTaxExempt', false, 'taxes', pg_temp.build_taxes(
    tax_rate_pct, pg_temp.sum_taxable_lines(lines, partial_approval -> 'declinedLineIds'),
    (partial_approval -> 'tax')::numeric))
  || CASE WHEN partial_approval ? 'jobDiscounts'
    THEN jsonb_build_object('jobDiscounts', pg_temp.add_rate_fields(partial_approval -> 'jobDiscounts'))
    ELSE '{}'
  END
WHERE partial_approval IS NOT NULL;

-- Splits `subtotal` over the taxed and the untaxed work, and the taxable amount over the taxed work.
CREATE FUNCTION pg_temp.add_net_amounts(lines jsonb, subtotal numeric) RETURNS jsonb LANGUAGE sql AS $$
  WITH weighted_lines AS (
    SELECT line, line_number, line ->> 'kind' <> 'discount' AS is_work,
      (line -> 'taxable')::boolean AS is_taxed, greatest((line -> 'total')::numeric, 0) AS weight
    FROM jsonb_array_elements(lines) WITH ORDINALITY AS items (line, line_number)
  ), running_totals AS (
    SELECT *, sum(weight) OVER (PARTITION BY is_taxed ORDER BY line_number) AS running_weight,
      greatest(sum(weight) OVER (PARTITION BY is_taxed), 0.01) AS total_weight,
      CASE WHEN is_taxed THEN taxable_sum ELSE 0 END AS taxed_sum,
      CASE WHEN is_taxed THEN least(taxable_sum, subtotal) ELSE greatest(subtotal - taxable_sum, 0) END
        AS net_sum
    FROM weighted_lines, pg_temp.sum_taxable_lines(lines) AS taxable_sum
  )
  SELECT jsonb_agg(line || jsonb_build_object('ratePct', NULL, 'maxAmount', NULL,
    'groupId', CASE WHEN is_work THEN line -> 'id' END,
    'groupTitle', CASE WHEN is_work THEN line -> 'description' END,
    'taxNames', CASE WHEN is_work AND is_taxed THEN '["Tax"]' ELSE '[]' END::jsonb,
    'netAmount', round(net_sum * running_weight / total_weight, 2)
      - round(net_sum * (running_weight - weight) / total_weight, 2),
    'taxedAmount', round(taxed_sum * running_weight / total_weight, 2)
      - round(taxed_sum * (running_weight - weight) / total_weight, 2)
  ) ORDER BY line_number)
  FROM running_totals
$$;

ALTER TABLE invoices
  ADD taxes jsonb,
  ADD is_tax_inclusive boolean NOT NULL DEFAULT false,
  ADD is_tax_exempt boolean NOT NULL DEFAULT false;
ALTER TABLE invoices
  ALTER taxes TYPE jsonb USING pg_temp.build_taxes(tax_rate_pct, pg_temp.sum_taxable_lines(lines), tax),
  ALTER taxes SET NOT NULL,
  ALTER lines TYPE jsonb USING pg_temp.add_net_amounts(lines, subtotal);
