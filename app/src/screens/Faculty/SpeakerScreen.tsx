export default function SpeakerScreen() {
  return null;
}
