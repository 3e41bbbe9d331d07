export interface SocketEvents {
  onOpen(): void;
  onMessage(data: string): void;
  /** Called once, also when the connection never opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export type OpenSocket = (url: string, events: SocketEvents) => Socket;
