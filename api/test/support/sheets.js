import ExcelJS from 'exceljs';

export function sheetForm(content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([content]), 'leads.csv');
  return form;
}

export const previewSheet = (client, content, fields) => client.must.post('/imports', sheetForm(content, fields));

export async function importSheet(client, content, choices) {
  const { id } = await previewSheet(client, content);
  return client.must.post(`/imports/${id}/commit`, choices);
}

/** An XLSX file from rows by sheet name. */
export function workbookOf(sheets) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return workbook.xlsx.writeBuffer();
}
