const defineEditableTable = (name, columns) => `
CREATE TABLE ${name} (
  id TEXT PRIMARY KEY,
  ${columns},
  updated_at INTEGER NOT NULL,
  updated_by_device_id TEXT NOT NULL,
  deleted_at INTEGER
) STRICT, WITHOUT ROWID;`;

const COLUMNS_BY_TABLE = {
  business: `
    name TEXT NOT NULL,
    gstin TEXT,
    is_composition INTEGER NOT NULL DEFAULT 0,
    tax_rate_basis_points INTEGER NOT NULL,
    invoice_prefix TEXT NOT NULL,
    invoice_footer TEXT NOT NULL DEFAULT '',
    upi_id TEXT,
    turnaround_days INTEGER NOT NULL DEFAULT 2,
    express_turnaround_days INTEGER NOT NULL DEFAULT 1,
    express_surcharge_basis_points INTEGER NOT NULL DEFAULT 5000,
    auto_lock_minutes INTEGER NOT NULL DEFAULT 10,
    recovery_code_salt TEXT NOT NULL,
    recovery_code_hash TEXT NOT NULL,
    created_at INTEGER NOT NULL`,
  stores: `
    name TEXT NOT NULL,
    code TEXT NOT NULL,
    address TEXT NOT NULL DEFAULT '',
    phone TEXT,
    is_archived INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL`,
  staff: `
    name TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('owner', 'counter', 'workshop')),
    store_id TEXT REFERENCES stores,
    can_use_drawer INTEGER NOT NULL DEFAULT 0,
    pin_salt TEXT NOT NULL,
    pin_hash TEXT NOT NULL`,
  devices: `
    code TEXT NOT NULL,
    name TEXT NOT NULL DEFAULT '',
    created_at INTEGER NOT NULL`,
  customers: `
    name TEXT NOT NULL COLLATE NOCASE,
    phone TEXT NOT NULL,
    email TEXT,
    address TEXT NOT NULL DEFAULT '',
    gstin TEXT,
    starch TEXT CHECK (starch IN ('none', 'light', 'heavy')),
    packing TEXT CHECK (packing IN ('fold', 'hang')),
    fragrance TEXT CHECK (fragrance IN ('none', 'mild', 'strong')),
    notes TEXT NOT NULL DEFAULT '',
    is_archived INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL`,
  services: `
    name TEXT NOT NULL,
    category TEXT NOT NULL
      CHECK (category IN ('laundry', 'dry_clean', 'dyeing', 'pressing', 'other')),
    unit TEXT NOT NULL CHECK (unit IN ('piece', 'kg')),
    default_price_paise INTEGER NOT NULL,
    sac TEXT NOT NULL,
    is_active INTEGER NOT NULL DEFAULT 1,
    sort_order INTEGER NOT NULL DEFAULT 0`,
  garment_types: `
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    piece_count INTEGER NOT NULL DEFAULT 1,
    is_active INTEGER NOT NULL DEFAULT 1,
    sort_order INTEGER NOT NULL DEFAULT 0`,
  prices: `
    service_id TEXT NOT NULL REFERENCES services,
    garment_type_id TEXT NOT NULL REFERENCES garment_types,
    price_paise INTEGER NOT NULL`,
  accounts: `
    code TEXT NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL CHECK (type IN ('asset', 'liability', 'equity', 'income', 'expense')),
    is_built_in INTEGER NOT NULL DEFAULT 0,
    is_archived INTEGER NOT NULL DEFAULT 0`,
  orders: `
    store_id TEXT NOT NULL REFERENCES stores,
    due_date TEXT NOT NULL,
    rack TEXT NOT NULL DEFAULT '',
    note TEXT NOT NULL DEFAULT '',
    created_at INTEGER NOT NULL`,
  garment_photos: `
    order_id TEXT NOT NULL REFERENCES orders,
    tag_code TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('stain', 'tear', 'missing_button', 'colour_fade', 'other')),
    note TEXT NOT NULL DEFAULT '',
    taken_at INTEGER NOT NULL`,
};

export const EDITABLE_TABLES_SQL = `
${Object.entries(COLUMNS_BY_TABLE)
  .map(([name, columns]) => defineEditableTable(name, columns))
  .join("")}

CREATE INDEX customers_by_name ON customers (name, id, phone, is_archived, deleted_at);
CREATE INDEX customers_by_phone ON customers (phone);
CREATE INDEX prices_by_item ON prices (service_id, garment_type_id);
CREATE INDEX garment_photos_by_order ON garment_photos (order_id);
`;
