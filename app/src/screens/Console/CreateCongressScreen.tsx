export default function CreateCongressScreen() {
  return null;
}
