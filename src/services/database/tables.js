// The synced tables. Within each list, a table comes after those that it references.

/** Rows carry `updated_at`, `updated_by_device_id` and `deleted_at`; the latest edit wins. */
export const EDITABLE_TABLES = [
  "business",
  "stores",
  "staff",
  "devices",
  "customers",
  "services",
  "garment_types",
  "prices",
  "accounts",
  "orders",
  "garment_photos",
];

/** Rows are never updated or deleted. Journal lines precede their entry, which checks the sums. */
export const APPEND_ONLY_TABLES = [
  "document_revisions",
  "invoices",
  "order_lines",
  "payments",
  "expenses",
  "transfers",
  "drawer_counts",
  "stage_events",
  "journal_lines",
  "journal_entries",
];
