export interface DocumentProps {
  fileId: string;
  uri: string;
  label: string;
  setUnreadable(unreadable: true): void;
}
