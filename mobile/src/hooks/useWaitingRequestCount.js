import { useEscalatedRequests } from "./useAccompanyRequests";
import { useConsultationCounts } from "./useConsultations";

/** The consultations and escalated accompaniment requests that await a staff member. */
export function useWaitingRequestCount() {
  const consultationCount = useConsultationCounts().data?.open ?? 0;
  const escalatedCount = useEscalatedRequests().data?.length ?? 0;
  return consultationCount + escalatedCount;
}
