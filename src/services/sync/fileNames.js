const FILE_NAME = /^([a-z]+)-([0-9a-f]{32})-(.*)$/;

/**
 * Returns the name of a file on Drive. The business id keeps two businesses in one account apart.
 * @param {"batch" | "marker" | "photo" | "backup"} kind
 * @param {string} suffix "" gives the prefix that all files of the kind share.
 */
export const buildFileName = (kind, businessId, suffix) => `${kind}-${businessId}-${suffix}`;

/** Adds `kind`, `businessId` and `suffix` to each listed file, and drops files named otherwise. */
export const parseFileNames = (files) =>
  files.flatMap((file) => {
    const [, kind, businessId, suffix] = FILE_NAME.exec(file.name) ?? [];
    return kind ? [{ ...file, kind, businessId, suffix }] : [];
  });
