const defineCurrentView = (tableName) => `
CREATE VIEW current_${tableName} AS
SELECT detail.*, revision.source_id, revision.created_at, revision.staff_id,
       revision.approver_id, revision.reason
FROM ${tableName} detail JOIN current_revisions revision ON revision.id = detail.revision_id;`;

export const DOCUMENT_TABLES_SQL = `
CREATE TABLE document_revisions (
  id TEXT PRIMARY KEY,
  source_type TEXT NOT NULL CHECK (source_type IN
    ('invoice', 'opening_balance', 'payment', 'expense', 'transfer', 'drawer_count')),
  source_id TEXT NOT NULL,
  is_void INTEGER NOT NULL,
  created_at INTEGER NOT NULL,
  device_id TEXT NOT NULL,
  staff_id TEXT NOT NULL REFERENCES staff,
  approver_id TEXT REFERENCES staff,
  reason TEXT,
  credit_note_no TEXT,
  credit_note_date TEXT
) STRICT, WITHOUT ROWID;
CREATE INDEX revisions_by_source ON document_revisions (source_id);
CREATE INDEX revisions_with_reason ON document_revisions (created_at) WHERE reason IS NOT NULL;
CREATE INDEX credit_notes_by_date ON document_revisions (credit_note_date, credit_note_no)
  WHERE credit_note_date IS NOT NULL;

-- An opening balance is a row with no number, no lines and no tax.
CREATE TABLE invoices (
  revision_id TEXT PRIMARY KEY REFERENCES document_revisions,
  order_id TEXT NOT NULL REFERENCES orders,
  store_id TEXT NOT NULL REFERENCES stores,
  customer_id TEXT NOT NULL REFERENCES customers,
  business_date TEXT NOT NULL,
  invoice_no TEXT,
  invoice_series TEXT,
  invoice_sequence INTEGER,
  subtotal_paise INTEGER NOT NULL,
  discount_paise INTEGER NOT NULL DEFAULT 0,
  tax_rate_basis_points INTEGER NOT NULL DEFAULT 0,
  tax_paise INTEGER NOT NULL DEFAULT 0,
  total_paise INTEGER NOT NULL,
  below_list_paise INTEGER NOT NULL DEFAULT 0,
  -- NULL unless the order is express.
  express_surcharge_basis_points INTEGER,
  is_composition INTEGER NOT NULL DEFAULT 0,
  seller_name TEXT,
  seller_gstin TEXT,
  store_name TEXT,
  store_address TEXT,
  store_phone TEXT,
  buyer_name TEXT,
  buyer_phone TEXT,
  buyer_address TEXT,
  buyer_gstin TEXT,
  -- Two-digit state code; NULL when the seller has no GSTIN.
  place_of_supply TEXT,
  footer TEXT,
  CHECK (total_paise = subtotal_paise - discount_paise + tax_paise)
) STRICT, WITHOUT ROWID;
CREATE INDEX invoices_by_number ON invoices (invoice_series, invoice_sequence);

CREATE TABLE order_lines (
  revision_id TEXT NOT NULL REFERENCES invoices,
  line_index INTEGER NOT NULL,
  service_id TEXT NOT NULL REFERENCES services,
  garment_type_id TEXT REFERENCES garment_types,
  service_name TEXT NOT NULL,
  garment_name TEXT,
  sac TEXT NOT NULL,
  unit TEXT NOT NULL CHECK (unit IN ('piece', 'kg')),
  quantity_thousandths INTEGER NOT NULL,
  unit_price_paise INTEGER NOT NULL,
  list_price_paise INTEGER NOT NULL,
  amount_paise INTEGER NOT NULL,
  discount_paise INTEGER NOT NULL,
  tax_paise INTEGER NOT NULL,
  cgst_paise INTEGER NOT NULL,
  sgst_paise INTEGER NOT NULL,
  igst_paise INTEGER NOT NULL,
  piece_count INTEGER NOT NULL,
  note TEXT NOT NULL,
  tag_codes TEXT NOT NULL,
  PRIMARY KEY (revision_id, line_index)
) STRICT, WITHOUT ROWID;

-- amount_paise is the money that moved; amount_paise + round_off_paise is what it settled.
CREATE TABLE payments (
  revision_id TEXT PRIMARY KEY REFERENCES document_revisions,
  order_id TEXT NOT NULL REFERENCES orders,
  store_id TEXT NOT NULL REFERENCES stores,
  business_date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('payment', 'refund', 'write_off')),
  method TEXT CHECK (method IN ('cash', 'upi', 'card', 'bank')),
  amount_paise INTEGER NOT NULL CHECK (amount_paise >= 0),
  round_off_paise INTEGER NOT NULL DEFAULT 0,
  is_advance INTEGER NOT NULL DEFAULT 0,
  payment_group_id TEXT
) STRICT, WITHOUT ROWID;
CREATE INDEX payments_by_order ON payments (order_id);
CREATE INDEX payments_by_group ON payments (payment_group_id) WHERE payment_group_id IS NOT NULL;

CREATE TABLE expenses (
  revision_id TEXT PRIMARY KEY REFERENCES document_revisions,
  store_id TEXT NOT NULL REFERENCES stores,
  business_date TEXT NOT NULL,
  account_id TEXT NOT NULL REFERENCES accounts,
  amount_paise INTEGER NOT NULL CHECK (amount_paise > 0),
  paid_from TEXT NOT NULL CHECK (paid_from IN ('cash', 'bank')),
  note TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX expenses_by_date ON expenses (business_date);

CREATE TABLE transfers (
  revision_id TEXT PRIMARY KEY REFERENCES document_revisions,
  store_id TEXT NOT NULL REFERENCES stores,
  business_date TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN
    ('cash_to_bank', 'bank_to_cash', 'owner_deposit', 'owner_withdrawal', 'gst_payment')),
  from_account_id TEXT NOT NULL REFERENCES accounts,
  to_account_id TEXT NOT NULL REFERENCES accounts,
  amount_paise INTEGER NOT NULL CHECK (amount_paise > 0),
  is_starting_balance INTEGER NOT NULL DEFAULT 0,
  note TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX transfers_by_date ON transfers (business_date);
CREATE INDEX starting_balances ON transfers (store_id) WHERE is_starting_balance = 1;

CREATE TABLE drawer_counts (
  revision_id TEXT PRIMARY KEY REFERENCES document_revisions,
  store_id TEXT NOT NULL REFERENCES stores,
  business_date TEXT NOT NULL,
  sequence INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('open', 'close')),
  expected_paise INTEGER NOT NULL,
  counted_paise INTEGER NOT NULL,
  counted_at INTEGER NOT NULL,
  note TEXT NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX drawer_counts_by_sequence ON drawer_counts (store_id, sequence);
CREATE INDEX drawer_counts_by_date ON drawer_counts (store_id, business_date);

-- tag_codes and revoked_event_ids are JSON arrays. owed_paise is the balance left at a delivery.
CREATE TABLE stage_events (
  order_id TEXT NOT NULL REFERENCES orders,
  id TEXT NOT NULL,
  stage TEXT NOT NULL REFERENCES stages,
  tag_codes TEXT NOT NULL,
  revoked_event_ids TEXT,
  reason TEXT,
  owed_paise INTEGER NOT NULL DEFAULT 0,
  staff_id TEXT NOT NULL REFERENCES staff,
  approver_id TEXT REFERENCES staff,
  created_at INTEGER NOT NULL,
  PRIMARY KEY (order_id, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX steps_back ON stage_events (created_at) WHERE reason IS NOT NULL;
CREATE INDEX unpaid_deliveries ON stage_events (created_at) WHERE owed_paise > 0;

CREATE TABLE stages (name TEXT PRIMARY KEY, rank INTEGER NOT NULL) STRICT, WITHOUT ROWID;
INSERT INTO stages VALUES
  ('received', 0), ('washed', 1), ('pressed', 2), ('packed', 3), ('delivered', 4);

-- A void is final. Otherwise the latest revision is the current one.
CREATE VIEW current_revisions AS
SELECT * FROM document_revisions revision
WHERE id = (
  SELECT id FROM document_revisions WHERE source_id = revision.source_id
  ORDER BY is_void DESC, created_at DESC, device_id DESC LIMIT 1
);

-- A void revision has no detail row, so these views leave voided documents out.
${["invoices", "payments", "expenses", "transfers", "drawer_counts"].map(defineCurrentView).join("")}
`;
