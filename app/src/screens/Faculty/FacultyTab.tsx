export default function FacultyTab() {
  return null;
}
