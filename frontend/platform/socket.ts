import type { OpenSocket } from '@/lib/ports/socket';

export const openSocket: OpenSocket = (url, events) => {
  const socket = new WebSocket(url);
  socket.onopen = () => events.onOpen();
  socket.onmessage = (message) => events.onMessage(String(message.data));
  socket.onclose = ({ code }) => events.onClose(code);
  return socket;
};
