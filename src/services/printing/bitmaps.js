/**
 * @typedef {Uint8Array[]} Bitmap Rows of equal length. The high bit is the leftmost dot; 1 is black.
 * @typedef {{ width: number, height: number, isDark: (x: number, y: number) => boolean }} Matrix
 */

/**
 * Packs a matrix into a bitmap, each cell `scaleX` by `scaleY` dots, after `leftDots` white dots.
 * @param {Matrix} matrix
 * @returns {Bitmap}
 */
export const createBitmap = (matrix, { scaleX = 1, scaleY = 1, leftDots = 0 } = {}) => {
  const packRow = (y) => {
    const row = new Uint8Array(Math.ceil((leftDots + matrix.width * scaleX) / 8));
    for (let x = 0; x < matrix.width; x += 1) {
      if (!matrix.isDark(x, y)) continue;
      const firstDot = leftDots + x * scaleX;
      for (let dot = firstDot; dot < firstDot + scaleX; dot += 1)
        row[dot >> 3] |= 0x80 >> (dot & 7);
    }
    return row;
  };
  return Array.from({ length: matrix.height }, (_, y) => Array(scaleY).fill(packRow(y))).flat();
};
