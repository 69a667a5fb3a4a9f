import { getJapanToday } from "./dates";

export function needsArrivalConfirmation({ employmentStatus, arrivalDate }) {
  return employmentStatus === "pre_entry" && Boolean(arrivalDate) && arrivalDate <= getJapanToday();
}
