module.exports = () => globalThis.stopForkedServer();
