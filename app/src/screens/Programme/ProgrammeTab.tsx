export default function ProgrammeTab() {
  return null;
}
