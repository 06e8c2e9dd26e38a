export function ExportJournalRow() {
  return null;
}
