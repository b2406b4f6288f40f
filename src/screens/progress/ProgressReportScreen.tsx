export function ProgressReportScreen() {
  return null;
}
