import type { LocalDate } from '../../domain/dates';
import type { WeightUnit } from '../../domain/weight';
import type { PdfExporter } from '../../platform/pdfExporter';
import type { ServiceContext } from '../serviceContext';
import type { StartStep } from './progressTracker';

export interface ReportContext extends ServiceContext {
  pdfExporter: PdfExporter;
}

/** What the sections of one report share. */
export interface ReportJob extends ReportContext {
  today: LocalDate;
  unit: WeightUnit;
  /** Pixels on the long edge of each embedded photo. */
  photoEdge: number;
  startStep: StartStep;
}
