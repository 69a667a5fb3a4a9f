import { showToast } from "../../src/store/toast";

export async function shareText(text) {
  await navigator.clipboard.writeText(text);
  showToast("Preview: copied. A phone opens its share sheet.");
}
