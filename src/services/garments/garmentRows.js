/**
 * Selects the garments of order $orderId with their line's description. `piece_number` counts the
 * order's tags from 1. `is_bag` marks the single tag of a kg line that holds several pieces.
 */
export const SELECT_ORDER_GARMENTS = `
  SELECT summary.order_id, summary.invoice_no,
    garment.tag_code, garment.stage, line.garment_name, line.service_name, line.note,
         line.piece_count line_piece_count,
         line.unit = 'kg' AND json_array_length(line.tag_codes) < line.piece_count is_bag,
         row_number() OVER (ORDER BY garment.line_index, garment.piece_index) piece_number,
         count(*) OVER () tag_count
  FROM order_summaries summary
  CROSS JOIN garments garment USING (order_id)
  CROSS JOIN order_lines line USING (revision_id, line_index)
  WHERE summary.order_id = $orderId`;

/** Returns the rows of `SELECT_ORDER_GARMENTS` by `pieceNumber`. */
export const listOrderGarments = (reader, orderId) =>
  reader.all(`${SELECT_ORDER_GARMENTS} ORDER BY piece_number`, { orderId });
