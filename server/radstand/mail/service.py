import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from jinja2 import Environment, PackageLoader

from radstand.error_codes import ErrorCode
from radstand.errors import ServiceUnavailableError
from radstand.resources import Resources

logger = logging.getLogger(__name__)
templates = Environment(loader=PackageLoader("radstand.mail"), autoescape=True)


@dataclass(frozen=True)
class MailContent:
    subject: str
    introduction: str
    footer: str
    code: str | None = None


def build_message(sender: str, recipient: str, content: MailContent) -> EmailMessage:
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = content.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    paragraphs = [content.introduction, content.code, content.footer]
    message.set_content("\n\n".join(paragraph for paragraph in paragraphs if paragraph))
    html = templates.get_template("message.html").render(content=content)
    message.add_alternative(html, subtype="html")
    return message


async def send_mail(resources: Resources, recipient: str, content: MailContent) -> None:
    """Send one message. The caller must not hold a database connection."""
    message = build_message(resources.settings.mail_from, recipient, content)
    try:
        await resources.mailer.send_message(message)
    except OSError as error:
        # The text of an SMTP error can contain the recipient, so only its type is reported.
        detail = f"SMTP delivery failed with {type(error).__name__}"
        logger.error(detail)
        raise ServiceUnavailableError(ErrorCode.MAIL_NOT_SENT, detail) from None
