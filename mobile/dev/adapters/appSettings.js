import { showToast } from "../../src/store/toast";

export async function openAppSettings() {
  showToast("A phone opens its Settings here. In the preview, use the browser’s site settings.", "warning");
}
