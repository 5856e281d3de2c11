import { once } from "node:events";
import { connect } from "node:net";

const WORK = {
  echo: (value) => value,
  fail: () => {
    throw new Error("No such font");
  },
  spin: () => {
    for (;;);
  },
  hoard: () => {
    const buffers = [];
    for (;;) buffers.push(Buffer.alloc(1024 * 1024, 1));
  },
  /** The connection closes when this process ends. */
  connectAndSpin: async (port) => {
    await once(connect(port, "127.0.0.1"), "connect");
    for (;;);
  },
};

export default ({ name, value }) => WORK[name](value);
