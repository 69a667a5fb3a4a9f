import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_MeetingResponse_"] | Schemas["Page_WorkerMeetingResponse_"]>} */
export const fetchMeetings = (params) => apiClient.get("/meetings", { params });

/** @returns {Promise<Schemas["MeetingResponse"] | Schemas["WorkerMeetingResponse"]>} */
export const fetchMeeting = (meetingId) => apiClient.get(`/meetings/${meetingId}`);

/** @returns {Promise<Schemas["Page_SupervisorInterviewResponse_"]>} */
export const fetchReusableInterviews = (params) => apiClient.get("/supervisor-interviews", { params });
