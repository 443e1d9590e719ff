export const PAGE_SIZE = 30;

/**
 * Wraps rows that were selected with `LIMIT PAGE_SIZE` as a keyset page.
 * @param {(row: object) => object} getCursor Returns the sort key of a row.
 * @returns {{ rows: object[], nextCursor: ?object }}
 */
export const createPage = (rows, getCursor) => ({
  rows,
  nextCursor: rows.length === PAGE_SIZE ? getCursor(rows[PAGE_SIZE - 1]) : null,
});
