export interface Connection {
  send(frame: string): void;
  close(): void;
}

export type OpenSocket = (
  url: string,
  protocols: string[],
  handlers: { onFrame(frame: string): void; onClose(code?: number): void },
) => Connection;
