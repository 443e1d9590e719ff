/** Joins per-feature catalogs. Each has its own top-level keys and adds to the shared `errors`. */
export const mergeCatalogs = (catalogs) => ({
  ...Object.assign({}, ...catalogs),
  errors: Object.assign({}, ...catalogs.map((catalog) => catalog.errors)),
});
