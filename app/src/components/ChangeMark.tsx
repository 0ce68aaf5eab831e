export function ChangeMark(_props: { ids: string[] }) {
  return null;
}
