const literal = (line) => `(${line.replace(/[\\()]/g, '\\$&')})`;

function pageObjects([heading, ...lines], number) {
  const text = `BT /F1 24 Tf 60 760 Td ${literal(heading)} Tj /F1 14 Tf 28 TL T* ${lines.map((line) => `${literal(line)} '`).join(' ')} ET`;
  const content = `0 0.48 0.43 rg 0 812 595 30 re f 0 g ${text}`;
  return [
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${number + 1} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** A small A4 PDF. Each page is a heading followed by lines, in ASCII. */
export function textPdf(pages) {
  const numbers = pages.map((_, index) => 4 + index * 2);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${numbers.map((number) => `${number} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pages.flatMap((lines, index) => pageObjects(lines, numbers[index])),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  return Buffer.from(`${body}${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`);
}
