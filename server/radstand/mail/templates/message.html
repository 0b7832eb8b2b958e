<!doctype html>
<html>
  <body style="margin: 0; padding: 24px 16px; background: #f0f0f0; color: #202020; font: 16px/22px Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: auto; overflow: hidden; border-radius: 12px; background: #fcfcfc">
      <div style="padding: 24px; background: #1b2a45; color: #ffffff; font: 600 24px 'Barlow Condensed', 'Arial Narrow', Arial, sans-serif; letter-spacing: 5px">RADSTAND</div>
      <div style="padding: 24px">
        <p style="margin: 0 0 24px">{{ content.introduction }}</p>
        {% if content.code %}
        <p style="margin: 0 0 24px; padding: 16px; border-radius: 12px; background: #f0f0f0; font-size: 32px; font-weight: 600; line-height: 40px; letter-spacing: 8px; text-align: center">{{ content.code }}</p>
        {% endif %}
        <p style="margin: 0; color: #646464; font-size: 14px">{{ content.footer }}</p>
      </div>
    </div>
  </body>
</html>
