export default function AnnouncementsEditorScreen() {
  return null;
}
