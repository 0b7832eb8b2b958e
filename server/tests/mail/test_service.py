from radstand.mail.service import MailContent, build_message


def test_html_part_escapes_text():
    content = MailContent(subject="Invitation", introduction="<b>Müller & Söhne</b>", footer="")

    message = build_message("hello@example.com", "anna@example.com", content)

    assert "&lt;b&gt;Müller &amp; Söhne&lt;/b&gt;" in message.get_body(["html"]).get_content()
