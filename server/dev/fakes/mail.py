from dataclasses import dataclass


@dataclass
class SentEmail:
    to: str
    subject: str
    body: str


class FakeMailGateway:
    def __init__(self) -> None:
        self.sent_emails: list[SentEmail] = []

    async def send(self, recipient: str, subject: str, body: str) -> None:
        self.sent_emails.append(SentEmail(recipient, subject, body))

    def list_emails(self, recipient: str | None = None) -> list[SentEmail]:
        """Return the emails to `recipient`, or all of them, newest first."""
        return [email for email in reversed(self.sent_emails) if recipient in (None, email.to)]
