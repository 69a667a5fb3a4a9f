// Arranges lessons and rooms, and reads a page's WebRTC statistics.
import { expect } from "@playwright/test";

import { createTask } from "./api";

/** Creates a lesson whose room is open, unless `fields` has a later `startsAt`. */
export function createLesson(staff, fields) {
  const defaults = { startsAt: new Date().toISOString(), durationMin: 60, teacherId: staff.id, capacity: 5 };
  return staff.post("/lessons", { ...defaults, ...fields });
}

export const createVideoTask = (staff, worker, fields) =>
  createTask(staff, worker, {
    category: "orientation",
    templateKey: "life",
    guidanceFormat: "video",
    ...fields,
  });

/** Runs in the page, before the app. */
function recordWebRtcObjects(iceTransportPolicy) {
  Object.assign(window, { peerConnections: [], capturedTracks: [] });
  window.RTCPeerConnection = class extends window.RTCPeerConnection {
    constructor(configuration) {
      super({ ...configuration, iceTransportPolicy });
      window.peerConnections.push(this);
    }
  };
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.capturedTracks.push(...stream.getTracks());
    return stream;
  };
}

/** The openPhone options of a device that can make calls. */
export function buildCallOptions({
  permissions = ["camera", "microphone"],
  iceTransportPolicy = "all",
} = {}) {
  return { permissions, beforeStart: (page) => page.addInitScript(recordWebRtcObjects, iceTransportPolicy) };
}

export async function joinTaskRoom(phone, task) {
  await phone.openRoute("TaskDetail", { taskId: task.id });
  await phone.tap("Join");
}

export async function joinLessonRoom(phone, lesson) {
  await phone.openRoute("LessonDetail", { lessonId: lesson.id });
  await phone.tap("Join");
}

/** One entry per connection that the page has ever opened. A closed connection has no counters. */
export function readConnectionStatistics({ page }) {
  return page.evaluate(() =>
    Promise.all(
      window.peerConnections.map(async (connection) => {
        const report = connection.connectionState === "connected" ? await connection.getStats() : new Map();
        const findEntry = (type, kind) =>
          [...report.values()].find((item) => item.type === type && item.kind === kind);
        const candidatePair = report.get(findEntry("transport")?.selectedCandidatePairId);
        return {
          audioPacketCount: findEntry("inbound-rtp", "audio")?.packetsReceived,
          videoFrameCount: findEntry("inbound-rtp", "video")?.framesDecoded,
          candidateType: report.get(candidatePair?.localCandidateId)?.candidateType,
        };
      }),
    ),
  );
}

/** Waits until the received audio and video counters are rising on that many connections. */
export async function expectIncomingMedia(phone, expectedCounts) {
  let previousStatistics = [];
  async function countRisingCounters() {
    const statistics = await readConnectionStatistics(phone);
    const countRising = (name) =>
      statistics.filter((entry, index) => entry[name] > previousStatistics[index]?.[name]).length;
    const counts = { audio: countRising("audioPacketCount"), video: countRising("videoFrameCount") };
    previousStatistics = statistics;
    return counts;
  }
  await expect.poll(countRisingCounters, { timeout: 40_000 }).toEqual(expectedCounts);
}

export const listCapturedTrackStates = ({ page }) =>
  page.evaluate(() => window.capturedTracks.map(({ kind, readyState }) => `${kind} ${readyState}`));
