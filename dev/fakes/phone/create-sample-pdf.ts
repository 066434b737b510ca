/** Returns the ASCII source of a valid one-page PDF that shows `asciiText`, padded to `minSizeBytes`. */
export function createSamplePdf(asciiText = 'Sample', minSizeBytes = 0): string {
  const pageContent = `BT /F1 20 Tf 60 760 Td (${asciiText.replace(/[\\()]/g, '\\$&')}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 4 0 R >> >> /Contents 5 0 R >>',
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const start = `${body}${crossReferences}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>`;
  const end = `\nstartxref\n${body.length}\n%%EOF\n`;
  return start.padEnd(minSizeBytes - end.length) + end;
}
