const startForkedServer = require("./forked-server.cjs");

module.exports = async () => {
  globalThis.stopForkedServer = await startForkedServer();
};
