<!doctype html>
<html>
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f0f0f0; color: #202020; font: 16px/22px Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: auto; overflow: hidden; overflow-wrap: break-word; border-radius: 12px; background: #fcfcfc">
      <div style="padding: 24px; background-color: #1b2a45; background-image: linear-gradient(#1b2a45, #3a5a94); color: #ffffff; font: 600 24px 'Barlow Condensed', 'Arial Narrow', Arial, sans-serif; letter-spacing: 5px">RADSTAND</div>
      <div style="padding: 24px">
        <h1 style="margin: 0 0 8px; font-size: 20px; line-height: 26px">{{ content.subject }}</h1>
        <p style="margin: 0 0 24px">{{ content.introduction }}</p>
        {% if content.code %}
        <p style="margin: 0 0 24px; padding: 16px; border-radius: 12px; background: #f0f0f0; font-size: 32px; font-weight: 600; line-height: 40px; letter-spacing: 8px; text-align: center">{{ content.code }}</p>
        {% endif %}
        <p style="margin: 0; color: #646464; font-size: 14px; line-height: 20px">{{ content.footer }}</p>
      </div>
    </div>
    <p style="max-width: 432px; margin: 16px auto 0; color: #646464; font-size: 12px; line-height: 16px; text-align: center">{{ imprint }}</p>
  </body>
</html>
