export function subscribeToNetwork(listener) {
  const notifyListener = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener("online", notifyListener, { signal: controller.signal });
  window.addEventListener("offline", notifyListener, { signal: controller.signal });
  notifyListener();
  return () => controller.abort();
}
