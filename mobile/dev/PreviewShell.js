import { useEffect, useState } from "react";

import { colors } from "../src/constants/theme";

import { fetchDevLogins, fetchSentEmails } from "./devApi";

const POLL_INTERVAL_MS = 2000;

/** The app in a phone-sized frame, beside the test logins and the fake mail gateway's latest email. */
export default function PreviewShell() {
  const [frame, setFrame] = useState({ url: "/", loadCount: 0 });
  const [serverState, setServerState] = useState({ logins: [], emails: [] });

  useEffect(() => {
    const pollServer = () =>
      Promise.all([fetchDevLogins(), fetchSentEmails()]).then(
        ([logins, emails]) => setServerState({ logins, emails }),
        (error) => setServerState({ logins: [], emails: [], error }),
      );
    pollServer();
    const intervalId = setInterval(pollServer, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const openLogin = (email) =>
    setFrame({ url: `/?login=${encodeURIComponent(email)}`, loadCount: frame.loadCount + 1 });
  const [latestEmail] = serverState.emails;

  return (
    <main style={styles.page}>
      <aside style={styles.panel}>
        <h2>Test logins</h2>
        {serverState.error && (
          <p role="alert">The dev server is not responding: {serverState.error.message}</p>
        )}
        {serverState.logins.map(({ email, label, acceptance_check: checkNumber }) => (
          <button key={label} style={styles.login} onClick={() => openLogin(email)}>
            <b>{checkNumber ? `Check ${checkNumber}: ${label}` : label}</b>
            <br />
            {email}
          </button>
        ))}
      </aside>
      <iframe
        key={frame.loadCount}
        title="Otonari"
        src={frame.url}
        allow="camera; microphone"
        style={styles.phone}
      />
      <aside style={styles.panel}>
        <h2>Latest email</h2>
        <p style={styles.email}>
          {latestEmail ? `To: ${latestEmail.to}\n\n${latestEmail.body}` : "Sign-in codes appear here."}
        </p>
      </aside>
    </main>
  );
}

const styles = {
  page: {
    display: "flex",
    flex: 1,
    flexWrap: "wrap",
    gap: 32,
    alignItems: "center",
    justifyContent: "center",
    overflow: "auto",
    background: colors.border,
    color: colors.text,
    font: "14px system-ui, sans-serif",
  },
  phone: { width: 390, height: "min(844px, 94vh)", border: `8px solid ${colors.text}`, borderRadius: 36 },
  panel: { width: 290, height: "min(844px, 94vh)", overflow: "auto" },
  login: {
    width: "100%",
    marginBottom: 8,
    padding: 10,
    border: 0,
    borderRadius: 12,
    background: colors.surface,
    textAlign: "left",
    cursor: "pointer",
  },
  email: { padding: 16, borderRadius: 12, background: colors.surface, whiteSpace: "pre-wrap" },
};
