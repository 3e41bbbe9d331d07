/** Sockets whose server side a test plays by hand. Like real ones, they refuse to send before they open. */
export function scriptedSockets() {
  const sockets = [];
  function open(events) {
    let isOpen = false;
    const sent = [];
    const emit = (...frames) => frames.forEach((frame) => events.onMessage(JSON.stringify(frame)));
    const drop = (code = 1006) => events.onClose(code);
    const accept = () => {
      isOpen = true;
      events.onOpen();
      emit({ type: 'ready' });
    };
    sockets.push({ sent, emit, drop, accept });
    return {
      send(data) {
        if (!isOpen) throw new Error('The socket is still connecting.');
        sent.push(JSON.parse(data));
      },
      close: () => drop(1000),
    };
  }
  return { open, sockets };
}
