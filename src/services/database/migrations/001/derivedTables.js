const addToDailySales = (condition) => `
  INSERT INTO daily_sales
  SELECT entry.business_date, entry.store_id, service_id, sac, tax_rate_basis_points,
         coalesce(place_of_supply, ''), is_composition, buyer_gstin IS NOT NULL,
         sign * (amount_paise - line.discount_paise),
         sign * cgst_paise, sign * sgst_paise, sign * igst_paise
  FROM invoices invoice
  JOIN order_lines line ON line.revision_id = invoice.revision_id
  JOIN journal_entries entry
    ON entry.source_id = invoice.order_id AND entry.revision_id = invoice.revision_id
  WHERE invoice.revision_id = NEW.revision_id AND ${condition}
  ON CONFLICT DO UPDATE SET taxable_paise = taxable_paise + excluded.taxable_paise,
                            cgst_paise = cgst_paise + excluded.cgst_paise,
                            sgst_paise = sgst_paise + excluded.sgst_paise,
                            igst_paise = igst_paise + excluded.igst_paise;`;

// Derived tables are local, written in the transaction that changes their sources, and rebuildable.
export const DERIVED_TABLES_SQL = `
-- revision_id is the order's latest invoice, which a cancelled order keeps for display.
-- paid_paise is money received net of refunds. An opening balance has no invoice_no and no stage.
CREATE TABLE order_summaries (
  order_id TEXT PRIMARY KEY,
  store_id TEXT NOT NULL,
  customer_id TEXT NOT NULL,
  revision_id TEXT NOT NULL,
  invoice_no TEXT,
  invoice_date TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  due_date TEXT NOT NULL,
  is_express INTEGER NOT NULL,
  rack TEXT NOT NULL,
  total_paise INTEGER NOT NULL,
  paid_paise INTEGER NOT NULL,
  round_off_paise INTEGER NOT NULL,
  written_off_paise INTEGER NOT NULL,
  balance_paise INTEGER NOT NULL,
  refund_due_paise INTEGER NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'delivered', 'cancelled', 'opening_balance')),
  stage TEXT,
  stage_at INTEGER,
  piece_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX orders_by_time ON order_summaries (created_at);
CREATE INDEX orders_by_store ON order_summaries (store_id, created_at);
CREATE INDEX orders_by_customer ON order_summaries (customer_id, created_at);
CREATE INDEX open_orders ON order_summaries (due_date, created_at, store_id, stage)
  WHERE status = 'open';
CREATE INDEX delivered_orders ON order_summaries (stage_at) WHERE status = 'delivered';
CREATE INDEX cancelled_orders ON order_summaries (created_at) WHERE status = 'cancelled';
CREATE INDEX unsettled_orders ON order_summaries (created_at, store_id, balance_paise)
  WHERE balance_paise <> 0;
CREATE INDEX unsettled_orders_by_customer
  ON order_summaries (customer_id, balance_paise, refund_due_paise) WHERE balance_paise <> 0;

-- line_index refers to the lines of order_summaries.revision_id; piece_index is the position in
-- that line's tag_codes.
CREATE TABLE garments (
  order_id TEXT NOT NULL,
  tag_code TEXT NOT NULL,
  line_index INTEGER NOT NULL,
  piece_index INTEGER NOT NULL,
  stage TEXT NOT NULL,
  stage_at INTEGER NOT NULL,
  PRIMARY KEY (order_id, tag_code)
) STRICT, WITHOUT ROWID;
CREATE INDEX garments_by_tag ON garments (tag_code);

CREATE TABLE daily_account_totals (
  business_date TEXT NOT NULL,
  store_id TEXT NOT NULL,
  account_id TEXT NOT NULL,
  source_type TEXT NOT NULL,
  debit_paise INTEGER NOT NULL,
  credit_paise INTEGER NOT NULL,
  PRIMARY KEY (business_date, store_id, account_id, source_type)
) STRICT, WITHOUT ROWID;

-- All-time totals, so that a current balance costs the same at any length of history.
CREATE TABLE account_totals (
  account_id TEXT NOT NULL,
  store_id TEXT NOT NULL,
  debit_paise INTEGER NOT NULL,
  credit_paise INTEGER NOT NULL,
  PRIMARY KEY (account_id, store_id)
) STRICT, WITHOUT ROWID;

CREATE TRIGGER journal_entries_add_to_totals AFTER INSERT ON journal_entries
BEGIN
  INSERT INTO daily_account_totals
  SELECT NEW.business_date, NEW.store_id, account_id, NEW.source_type, debit_paise, credit_paise
  FROM journal_lines WHERE entry_id = NEW.id
  ON CONFLICT DO UPDATE SET debit_paise = debit_paise + excluded.debit_paise,
                            credit_paise = credit_paise + excluded.credit_paise;

  INSERT INTO account_totals
  SELECT account_id, NEW.store_id, debit_paise, credit_paise
  FROM journal_lines WHERE entry_id = NEW.id
  ON CONFLICT DO UPDATE SET debit_paise = debit_paise + excluded.debit_paise,
                            credit_paise = credit_paise + excluded.credit_paise;
END;

-- Invoice lines times the sign of each of their journal entries, on the entry's date.
-- place_of_supply is '' when the seller has no GSTIN.
CREATE TABLE daily_sales (
  business_date TEXT NOT NULL,
  store_id TEXT NOT NULL,
  service_id TEXT NOT NULL,
  sac TEXT NOT NULL,
  tax_rate_basis_points INTEGER NOT NULL,
  place_of_supply TEXT NOT NULL,
  is_composition INTEGER NOT NULL,
  has_buyer_gstin INTEGER NOT NULL,
  taxable_paise INTEGER NOT NULL,
  cgst_paise INTEGER NOT NULL,
  sgst_paise INTEGER NOT NULL,
  igst_paise INTEGER NOT NULL,
  PRIMARY KEY (business_date, store_id, service_id, sac, tax_rate_basis_points, place_of_supply,
               is_composition, has_buyer_gstin)
) STRICT, WITHOUT ROWID;

-- A local save inserts the entry before the lines, and a merge may do the opposite. Whichever row
-- of a pair arrives second adds the pair.
CREATE TRIGGER order_lines_add_to_sales AFTER INSERT ON order_lines
BEGIN ${addToDailySales("line.line_index = NEW.line_index")} END;

CREATE TRIGGER journal_entries_add_to_sales AFTER INSERT ON journal_entries
WHEN NEW.source_type = 'invoice'
BEGIN ${addToDailySales("entry.id = NEW.id")} END;

-- These cover the report figures that daily_sales cannot hold: invoice counts, number ranges and
-- revenue by customer.
CREATE INDEX invoice_sales_by_date ON invoices (business_date, invoice_series, invoice_sequence,
  store_id, customer_id, buyer_gstin, place_of_supply, is_composition, subtotal_paise,
  discount_paise);
CREATE INDEX invoice_reversals_by_date
  ON journal_entries (business_date, store_id, revision_id, cause_revision_id, sign)
  WHERE source_type = 'invoice' AND cause_revision_id IS NOT NULL;
`;
