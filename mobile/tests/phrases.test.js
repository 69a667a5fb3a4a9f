import { screen, userEvent } from "@testing-library/react-native";
import { getAvailableVoicesAsync, speak } from "expo-speech";

import PHRASES from "../src/constants/phrases.json";
import englishText from "../src/i18n/en/phrases.json";
import { listPhrases } from "../src/utils/phrases";

import { renderApp } from "./support/renderApp";
import { signInAs } from "./support/session";

test("each of at least 100 phrases has one meaning", () => {
  expect(PHRASES.length).toBeGreaterThanOrEqual(100);
  expect(Object.keys(englishText.meanings)).toEqual(PHRASES.map(({ id }) => id));
});

test("no kana reading contains kanji or Latin letters", () => {
  expect(PHRASES.filter(({ kana }) => /[\p{Script=Han}\p{Script=Latin}]/u.test(kana))).toEqual([]);
});

test("search finds romaji typed without macrons, in any situation", () => {
  const phrases = listPhrases({ filter: "work", search: "Kyukyusha", favouriteIds: [] });

  expect(phrases.map(({ id }) => id)).toEqual(["ambulance"]);
});

test.each([
  ["Listen", 1],
  ["Slow", 0.6],
])("%s speaks the Japanese at rate %d", async (name, rate) => {
  await signInAs("worker");
  await renderApp("Phrase", { phraseId: "fire" });

  await userEvent.press(screen.getByRole("button", { name }));

  expect(speak).toHaveBeenLastCalledWith("火事です！", expect.objectContaining({ language: "ja", rate }));
});

test("the phrase list says when the phone has no Japanese voice", async () => {
  getAvailableVoicesAsync.mockResolvedValueOnce([{ language: "vi-VN" }]);
  await signInAs("worker");

  await renderApp("Lessons", { tab: "phrases" });

  expect(await screen.findByText(/This phone has no Japanese voice/)).toBeOnTheScreen();
});
