// Browser tests set window.OTONARI_API_URL, so that one export serves any port.
export const apiUrl = window.OTONARI_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";

export const deviceName = "Browser preview";
