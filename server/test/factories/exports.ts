import Papa from 'papaparse';

export async function readExportRows(admin, kind, query = {}) {
  const { text } = await admin.get(`/exports/${kind}`).query(query).expect(200);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}
