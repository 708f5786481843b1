export default async function stopServer() {
  await globalThis.testServer.stop();
}
