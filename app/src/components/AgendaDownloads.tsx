export function AgendaDownloads() {
  return null;
}
