import type { OpenSocket } from './types';

export const openSocket: OpenSocket = (url, protocols, handlers) => {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = ({ data }) => handlers.onFrame(String(data));
  socket.onclose = ({ code }) => handlers.onClose(code);
  return socket;
};
