export { ReportViewerScreen as default } from '@/features/report-viewer/report-viewer-screen';
