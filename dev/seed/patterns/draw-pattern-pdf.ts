import { buffer } from 'node:stream/consumers';
import PdfKit from 'pdfkit';

export interface SampleChart {
  /** From top to bottom. Each character is a key of `colors`. */
  rows: string[];
  colors: Record<string, { name: string; hex: string }>;
}

export interface SampleSection {
  heading: string;
  paragraphs: string[];
  chart?: SampleChart;
}

export interface SamplePattern {
  title: string;
  designer: string;
  pages: SampleSection[][];
}

const MARGIN = 36;
const INK = '#14171F';
const SOFT_INK = '#5B6475';
const MAX_CELL_SIZE = 19;
const ROW_NUMBER_WIDTH = 22;

function drawChart(
  pdf: PDFKit.PDFDocument,
  { rows, colors }: SampleChart,
): void {
  const columnCount = rows[0].length;
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    (pdf.page.width - 2 * MARGIN - ROW_NUMBER_WIDTH) / columnCount,
  );
  const top = pdf.y + 6;
  const drawCell = (x: number, y: number, hex: string) =>
    pdf.rect(x, y, cellSize, cellSize).fillAndStroke(hex, '#8A8F99');
  const drawLabel = (text: string, x: number, y: number) =>
    pdf.fillColor(INK).text(text, x + 6, y + cellSize / 2 - 3, {
      lineBreak: false,
    });

  pdf.lineWidth(0.6).fontSize(9);
  rows.forEach((row, rowIndex) => {
    const y = top + rowIndex * cellSize;
    [...row].forEach((symbol, columnIndex) =>
      drawCell(MARGIN + columnIndex * cellSize, y, colors[symbol].hex),
    );
    drawLabel(`${rows.length - rowIndex}`, MARGIN + columnCount * cellSize, y);
  });
  const keyTop = top + rows.length * cellSize + 30;
  Object.values(colors).forEach(({ name, hex }, index) => {
    drawCell(MARGIN + index * 112, keyTop, hex);
    drawLabel(name, MARGIN + index * 112 + cellSize, keyTop);
  });
  pdf.text('', MARGIN, keyTop + cellSize + 10);
}

/** Typesets a pattern on A5 pages. The same arguments give the same bytes, unless `options` set a password. */
export function drawPatternPdf(
  { title, designer, pages }: SamplePattern,
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PdfKit({
    size: 'A5',
    margin: MARGIN,
    autoFirstPage: false,
    info: { Title: title, Author: designer, CreationDate: new Date(0) },
    ...options,
  });
  pages.forEach((sections, pageIndex) => {
    pdf.addPage();
    if (pageIndex === 0) {
      pdf.font('Times-Bold').fontSize(30).fillColor(INK).text(title);
      pdf.font('Times-Italic').fontSize(13).fillColor(SOFT_INK);
      pdf.text(`by ${designer}`).moveDown();
    }
    for (const { heading, paragraphs, chart } of sections) {
      pdf.font('Helvetica-Bold').fontSize(16).fillColor(INK).text(heading);
      pdf.font('Helvetica').fontSize(12).moveDown(0.4);
      pdf.text(paragraphs.join('\n'), { lineGap: 3, paragraphGap: 6 });
      if (chart) {
        drawChart(pdf, chart);
      }
      pdf.moveDown(0.6);
    }
  });
  pdf.end();
  return buffer(pdf);
}
