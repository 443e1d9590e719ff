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
`;
