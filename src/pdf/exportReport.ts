import { exportPdf, PAPER } from '../platform/pdf';
import { matchReport, type ReportedMatch } from './matchReport';

export const exportReport = (match: ReportedMatch) =>
  exportPdf(matchReport(match, PAPER));
