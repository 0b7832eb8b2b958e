import pytest

from radstand.mail.service import MailContent, build_message

CONTENT = MailContent(subject="Invitation", introduction="<b>Müller & Söhne</b>", footer="")


def test_html_part_escapes_text(settings):
    message = build_message(settings, "anna@example.com", CONTENT)

    assert "&lt;b&gt;Müller &amp; Söhne&lt;/b&gt;" in message.get_body(["html"]).get_content()


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_each_part_names_the_operator(settings, subtype):
    message = build_message(settings, "anna@example.com", CONTENT)

    body = message.get_body([subtype]).get_content()
    assert "Muster Mobil GmbH (sample) · Musterstraße 12, 80331 München" in body
