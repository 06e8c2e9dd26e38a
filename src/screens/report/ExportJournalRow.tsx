import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { ListRow } from '../../components/cards/ListRow';
import type { ReportScope } from '../../services/report/buildReport';
import { ExportSheet } from './ExportSheet';

const JOURNAL_SCOPE: ReportScope = { kind: 'journal' };

export function ExportJournalRow() {
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <ListRow
        icon={FileText}
        title="Export to PDF"
        subtitle="Every hen, ready to print"
        onPress={() => setIsExporting(true)}
      />
      {isExporting && (
        <ExportSheet
          scope={JOURNAL_SCOPE}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
