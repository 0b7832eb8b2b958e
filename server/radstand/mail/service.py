import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from email_validator import EmailNotValidError, validate_email
from jinja2 import Environment, PackageLoader

from radstand.error_codes import ErrorCode
from radstand.errors import ServiceUnavailableError
from radstand.legal_settings import LegalDetails
from radstand.resources import Resources
from radstand.settings import Settings

logger = logging.getLogger(__name__)
templates = Environment(loader=PackageLoader("radstand.mail"), autoescape=True)


@dataclass(frozen=True)
class MailContent:
    subject: str
    introduction: str
    footer: str
    code: str | None = None


def encode_domain(email: str) -> str:
    """A domain such as müller.de needs Punycode unless every SMTP server supports SMTPUTF8."""
    return validate_email(email, check_deliverability=False).ascii_email or email


def format_imprint(legal: LegalDetails) -> str:
    details = [legal.operator_name, legal.address, legal.representative, legal.register_entry]
    return " · ".join(filter(None, details))


def build_message(settings: Settings, recipient: str, content: MailContent) -> EmailMessage:
    _, sender_address = parseaddr(settings.mail_from)
    imprint = format_imprint(settings.legal)
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = encode_domain(recipient)
    message["Subject"] = content.subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    paragraphs = [content.introduction, content.code, content.footer, imprint]
    message.set_content("\n\n".join(filter(None, paragraphs)))
    html = templates.get_template("message.html").render(content=content, imprint=imprint)
    message.add_alternative(html, subtype="html")
    return message


async def send_mail(resources: Resources, recipient: str, content: MailContent) -> None:
    """Send one message. The caller must not hold a database connection."""
    try:
        await resources.mailer.send_message(build_message(resources.settings, recipient, content))
    except (EmailNotValidError, OSError) as error:
        # The text of an SMTP error can contain the recipient, so only its type is reported.
        detail = f"SMTP delivery failed with {type(error).__name__}"
        logger.error(detail)
        raise ServiceUnavailableError(ErrorCode.MAIL_NOT_SENT, detail) from None
