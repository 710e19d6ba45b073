const FIRST_RETRY_MS = 500;
const LAST_RETRY_MS = 30_000;

// A socket can die without closing. The server sends a frame every 25 s, so a longer silence is the sign.
const SILENCE_MS = 35_000;

/** A WebSocket of JSON frames that connects again, with backoff, until it is closed. `restart` drops it on purpose. */
export function keepConnected(url, { onOpen, onFrame }) {
  let socket, timer;
  let failures = 0;

  function close() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function restart() {
    close();
    // The jitter keeps phones from all coming back to a restarted server at once.
    timer = setTimeout(connect, Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2));
  }

  function expectFrame() {
    clearTimeout(timer);
    timer = setTimeout(restart, SILENCE_MS);
  }

  function connect() {
    socket = new WebSocket(url);
    expectFrame();
    socket.onopen = () => {
      failures = 0;
      onOpen();
    };
    socket.onmessage = ({ data }) => {
      expectFrame();
      onFrame(JSON.parse(data));
    };
    socket.onclose = restart;
  }

  connect();
  return {
    close,
    restart,
    send: (frame) => socket.readyState === WebSocket.OPEN && socket.send(JSON.stringify(frame)),
  };
}
