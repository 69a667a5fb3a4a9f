import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { mockServer } from "./support/mockServer";
import { renderApp } from "./support/renderApp";

const expectAnnouncement = (message) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(message, {
      queue: true,
    }),
  );

async function submitEmail(email) {
  await renderApp();
  await userEvent.paste(screen.getByLabelText("Email address"), email);
  await userEvent.press(screen.getByRole("button", { name: "Send my code" }));
}

test("a field error is announced with the field's label", async () => {
  await submitEmail("");

  const errorMessage = (await screen.findByRole("alert")).props.children;
  await expectAnnouncement(`Email address · ${errorMessage}`);
});

test("a text input exposes its error as its accessibility hint", async () => {
  await submitEmail("");

  const errorMessage = (await screen.findByRole("alert")).props.children;
  expect(screen.getByLabelText("Email address")).toHaveProp("accessibilityHint", errorMessage);
});

test("a server rejection is announced", async () => {
  mockServer.resetHandlers();
  mockServer.onPost().reply(429, { code: "rate_limited", message: "Try again later." });

  await submitEmail("lan@example.com");

  await expectAnnouncement("Try again later.");
});
