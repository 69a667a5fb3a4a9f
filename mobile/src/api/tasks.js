import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_TaskResponse_"]>} */
export const fetchTasks = (params) => apiClient.get("/tasks", { params });

/** @returns {Promise<Schemas["TaskResponse"]>} */
export const fetchTask = (taskId) => apiClient.get(`/tasks/${taskId}`);

/** @returns {Promise<Schemas["ScheduleResponse"]>} */
export const fetchSchedule = (month) => apiClient.get("/schedule", { params: { month } });
