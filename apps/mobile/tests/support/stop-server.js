module.exports = () => void globalThis.testServer.stdin.end();
