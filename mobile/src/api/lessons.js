import { apiClient } from "./client";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Page_LessonResponse_"]>} */
export const fetchLessons = (params) => apiClient.get("/lessons", { params });

/** @returns {Promise<Schemas["LessonResponse"]>} */
export const fetchLesson = (lessonId) => apiClient.get(`/lessons/${lessonId}`);

/** @returns {Promise<Schemas["LessonResponse"]>} */
export const createEnrollment = (lessonId) => apiClient.post(`/lessons/${lessonId}/join`);

/** @returns {Promise<Schemas["LessonResponse"]>} */
export const deleteEnrollment = (lessonId) => apiClient.delete(`/lessons/${lessonId}/join`);
