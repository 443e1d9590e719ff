import { colors, tones } from "../../styles/theme";
import { css } from "../printing/html";

export const INVOICE_STYLES = css`
  .columns {
    display: flex;
    justify-content: space-between;
    align-items: flex-start;
    gap: 2.5rem;
    margin: 1.4rem 0;
    break-inside: avoid;
  }
  .columns > :first-child {
    flex: 1;
  }
  .columns > table,
  .signature {
    flex: none;
    width: 46%;
  }
  .columns td {
    padding: 0.2rem 0.6rem;
    border: 0;
  }
  .fields td + td {
    text-align: right;
  }
  .line-note {
    font-size: 0.9rem;
  }
  .notices {
    padding: 0.7rem 1rem;
    border-radius: 0.6rem;
    background: ${tones.neutral.tint};
  }
  .notices.stamped {
    border: 1.5pt solid;
    background: ${tones.error.tint};
    color: ${tones.error.foreground};
  }
  .stamp {
    font-size: 1.4rem;
    font-weight: 700;
    letter-spacing: 0.12em;
    text-transform: uppercase;
  }
  .columns .part td {
    padding-top: 0;
    padding-left: 1.6rem;
    color: ${colors.textSecondary};
    font-size: 0.9rem;
  }
  .columns .total td {
    padding: 0.45rem 0.6rem;
    border-top: 1pt solid ${colors.text};
    font-size: 1.3rem;
  }
  .columns .due td,
  .columns .settled td {
    padding: 0.5rem 0.6rem;
    background: ${tones.neutral.tint};
    font-size: 1.15rem;
    font-weight: 700;
  }
  .columns .due td {
    background: ${tones.coral.tint};
    color: ${colors.owed};
  }
  .upi {
    margin-top: 1.1rem;
  }
  .qr-code {
    display: block;
    width: 30mm;
    height: 30mm;
    margin: 0 0 -2.5mm -2.5mm;
  }
  .barcode {
    display: block;
    width: 46mm;
    height: 9mm;
    margin: 0 0 0.2rem -3.2mm;
  }
  .columns.closing {
    align-items: flex-end;
    margin-bottom: 0;
  }
  .signature {
    text-align: right;
  }
  .signature .secondary {
    margin-top: 2.6rem;
  }
  footer.note {
    padding-top: 0.7rem;
    border-top: 0.5pt solid ${colors.border};
    text-align: center;
  }
  .summary {
    break-inside: avoid;
  }
`;
