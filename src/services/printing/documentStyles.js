import { colors, palette } from "../../styles/theme";
import { css } from "./html";

// Older web views ignore page margin boxes and print no page numbers.
const PAGE_NUMBER = css`
  @bottom-right {
    content: counter(page) " / " counter(pages);
    color: ${colors.textSecondary};
    font: 7pt sans-serif;
  }
`;

/** The style sheet of every printed page. Lengths are in rem, so they scale with the page's font. */
export const buildDocumentStyles = ({ widthPt, heightPt, marginPt, fontSizePt }) => css`
  @page {
    size: ${widthPt}pt ${heightPt}pt;
    margin: ${marginPt}pt;
    ${marginPt > 0 && PAGE_NUMBER}
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  html {
    color: ${colors.text};
    font-family:
      Inter,
      Roboto,
      -apple-system,
      "Noto Sans",
      sans-serif;
    font-size: ${fontSizePt}pt;
    line-height: 1.4;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .letterhead {
    display: flex;
    justify-content: space-between;
    gap: 2rem;
    margin-bottom: 1.4rem;
    padding-bottom: 1.1rem;
    border-bottom: 2pt solid ${colors.primary};
  }
  .letterhead > :last-child {
    flex-shrink: 0;
    max-width: 50%;
    text-align: right;
  }
  .business-name,
  h1 {
    margin-bottom: 0.3rem;
    font-size: 1.75rem;
    font-weight: 700;
    line-height: 1.2;
  }
  h1 {
    color: ${colors.primary};
  }
  h2 {
    margin: 1.6rem 0 0.6rem;
    font-size: 1.2rem;
    font-weight: 600;
    break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.45rem 0.6rem;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.primaryTint};
    color: ${palette.teal[800]};
    font-size: 0.9rem;
    font-weight: 600;
    overflow-wrap: normal;
    vertical-align: bottom;
  }
  td {
    border-bottom: 0.5pt solid ${colors.border};
  }
  .total td {
    border-top: 1.5pt solid ${colors.text};
    border-bottom: 0;
    font-weight: 700;
  }
  .strong {
    font-weight: 600;
  }
  .number {
    font-variant-numeric: tabular-nums;
    text-align: right;
  }
  td.number,
  .nowrap {
    white-space: nowrap;
  }
  .secondary {
    color: ${colors.textSecondary};
  }
  .label {
    color: ${colors.textSecondary};
    font-size: 0.82rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  .party-name {
    font-size: 1.25rem;
  }
  .wide {
    width: 45%;
  }
  .note {
    margin-top: 1rem;
    color: ${colors.textSecondary};
    font-size: 0.9rem;
  }
  .figures {
    display: flex;
    gap: 0.8rem;
    margin-bottom: 1.4rem;
  }
  .figures > div {
    flex: 1;
    padding: 0.8rem 1rem;
    border: 0.5pt solid ${colors.border};
    border-radius: 0.7rem;
    background: ${colors.background};
  }
  .figures .strong {
    font-size: 1.35rem;
  }
`;
