let registeredAdapters = null;

/** Each entry point passes its own implementations of the modules in ./device. */
export function registerAdapters(adapters) {
  registeredAdapters = adapters;
}

/** @returns {typeof import("./device")} */
export function getAdapters() {
  if (!registeredAdapters) throw new Error("getAdapters() was called before registerAdapters()");
  return registeredAdapters;
}
