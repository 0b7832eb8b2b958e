import re
from email.message import EmailMessage


def find_code(message: EmailMessage) -> str | None:
    text_part = message.get_body(preferencelist=["plain"])
    match = re.search(r"^\d{6}$", text_part.get_content(), re.MULTILINE) if text_part else None
    return match[0] if match else None


class FakeMailer:
    """Keeps messages in memory."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.error: OSError | None = None

    async def send_message(self, message: EmailMessage) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)

    def get_messages(self, recipient: str) -> list[EmailMessage]:
        return [message for message in self.messages if message["To"] == recipient]

    def get_latest_code(self, recipient: str) -> str | None:
        messages = self.get_messages(recipient)
        return find_code(messages[-1]) if messages else None


class ConsoleMailer(FakeMailer):
    """Also prints each message's subject and code."""

    async def send_message(self, message: EmailMessage) -> None:
        await super().send_message(message)
        code = find_code(message) or ""
        print(f"Mail to {message['To']}: {message['Subject']}  {code}", flush=True)
