CREATE TABLE line_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  job_id uuid NOT NULL REFERENCES jobs,
  -- NULL for the group of a lone line, which has that line's ID and shows its description.
  title text,
  is_optional boolean NOT NULL,
  UNIQUE (job_id, id)
);

INSERT INTO line_groups (id, job_id, is_optional)
SELECT id, job_id, is_optional FROM line_items WHERE kind <> 'discount' ORDER BY sequence_number;

ALTER TABLE line_items
  -- NULL for a discount on the whole job.
  ADD group_id uuid,
  -- { description, qty, unitPrice, total, taxable } of the newest approval.
  ADD approved_values jsonb,
  -- The same fields from just before an increase, until that increase is answered.
  ADD previous_values jsonb CHECK (previous_values IS NULL OR status IN ('draft', 'sent')),
  DROP is_optional,
  DROP CONSTRAINT line_items_check,
  -- A discount has the price 0 while its removal awaits an answer.
  ADD CHECK (CASE kind WHEN 'discount' THEN unit_price <= 0 ELSE unit_price >= 0 END);

UPDATE line_items SET group_id = id WHERE kind <> 'discount';

ALTER TABLE line_items
  ADD FOREIGN KEY (job_id, group_id) REFERENCES line_groups (job_id, id),
  ADD CHECK (group_id IS NOT NULL OR kind = 'discount');

-- The lines of each job's newest approval.
CREATE TEMPORARY TABLE approved_lines ON COMMIT DROP AS
SELECT line.id, line.kind, line.description, line.qty, line.total, line.taxable, approvals.job_id,
  jsonb_build_object('description', line.description, 'qty', line.qty,
    'unitPrice', line."unitPrice", 'total', line.total, 'taxable', line.taxable) AS approved_values,
  EXISTS (SELECT FROM invoices WHERE job_id = approvals.job_id AND voided_at IS NULL) AS is_invoiced
FROM (
  SELECT DISTINCT ON (job_id) job_id, lines, partial_approval
  FROM estimates WHERE status = 'approved' ORDER BY job_id, version DESC
) AS approvals
CROSS JOIN jsonb_to_recordset(lines) AS line (id uuid, kind text, description text, qty numeric,
  "unitPrice" numeric, total numeric, taxable boolean)
WHERE NOT coalesce(partial_approval -> 'declinedLineIds' ? line.id::text, false);

UPDATE line_items SET approved_values = approved.approved_values
FROM approved_lines AS approved
WHERE line_items.id = approved.id AND status <> 'declined';

-- An edited line above its approval becomes an increase. The lines of an invoiced job stay as billed.
UPDATE line_items AS line
SET previous_values = approved.approved_values,
  status = CASE status WHEN 'sent' THEN 'sent' ELSE 'draft' END
FROM approved_lines AS approved
WHERE line.id = approved.id AND status <> 'declined' AND NOT is_invoiced
  AND (line.total > approved.total
    OR line.taxable <> approved.taxable AND line.taxable = (line.kind <> 'discount'));

-- Any other edited line gets its approval back, unless it was sent again.
UPDATE line_items AS line SET status = 'approved'
FROM approved_lines AS approved
WHERE line.id = approved.id AND status = 'draft' AND previous_values IS NULL AND NOT is_invoiced;

-- One that was sent again keeps waiting, and stays approved if it is declined or left off the invoice.
UPDATE line_items
SET previous_values = jsonb_build_object('description', description, 'qty', qty,
  'unitPrice', unit_price, 'total', total, 'taxable', taxable)
WHERE status = 'sent' AND approved_values IS NOT NULL AND previous_values IS NULL;

-- A discount that was deleted after its approval becomes a removal that awaits an answer.
INSERT INTO line_items (id, job_id, kind, description, qty, unit_price, total, taxable, status,
  approved_values, previous_values)
SELECT id, job_id, kind, description, qty, 0, 0, taxable,
  coalesce((SELECT status FROM estimates WHERE job_id = approved.job_id AND status = 'sent'), 'draft'),
  approved_values, approved_values
FROM approved_lines AS approved
WHERE kind = 'discount' AND NOT is_invoiced AND NOT EXISTS (SELECT FROM line_items WHERE id = approved.id);

ALTER TABLE estimates
  ADD groups jsonb,
  -- False for a version that was stored without a message to the customer.
  ADD is_notified boolean NOT NULL DEFAULT true;

UPDATE estimates SET (lines, groups) = (
  SELECT
    jsonb_agg('{"isOptional": false, "previousValues": null}' || line
      || jsonb_build_object('groupId', CASE WHEN is_work THEN line -> 'id' END) ORDER BY line_number),
    coalesce(jsonb_agg(jsonb_build_object(
      'id', line -> 'id', 'title', line -> 'description', 'subtotal', line -> 'total',
      'isOptional', coalesce(line -> 'isOptional', 'false'),
      'isPreviouslyApproved', line -> 'isPreviouslyApproved',
      'additionalSubtotal', CASE line -> 'isPreviouslyApproved' WHEN 'true' THEN '0' ELSE line -> 'total' END
    ) ORDER BY line_number) FILTER (WHERE is_work), '[]')
  FROM jsonb_array_elements(lines) WITH ORDINALITY AS items (line, line_number),
    LATERAL (SELECT line ->> 'kind' <> 'discount' AS is_work) AS kinds
);

ALTER TABLE estimates ALTER groups SET NOT NULL;
