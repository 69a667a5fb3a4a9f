export const DUTY_ICONS = {
  guidance: "videocam",
  transport: "airplane",
  housing: "home",
  orientation: "compass",
  procedures: "document-text",
  japanese: "language",
  exchange: "people",
  job_change: "briefcase",
  meeting: "calendar",
};

export const DUTY_CATEGORIES = Object.keys(DUTY_ICONS);

export const VIDEO_CATEGORIES = ["guidance", "orientation", "meeting"];
