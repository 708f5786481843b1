<!doctype html>
{# Mail clients drop style sheets, so every style is inline. #}
<html lang="en">
<body style="margin:0;padding:32px 16px;background:#F7F3EA;color:#1F2A28;font:16px/1.5 Inter,system-ui,sans-serif">
  <div style="max-width:440px;margin:0 auto;padding:32px;background:#FFFDF8;border:1px solid #DED6C4;border-radius:14px;overflow-wrap:anywhere">
    <p style="margin:0;font:600 26px Fraunces,Georgia,serif">Holt</p>
    <p dir="auto">{{ introduction }}</p>
    <p style="margin:24px 0">
      <a href="{{ action_url }}" style="display:inline-block;padding:12px 24px;background:#0B6B52;color:#FFFDF8;border-radius:10px;font-weight:600;text-decoration:none">{{ action_label }}</a>
    </p>
    {% if code %}
    <p style="margin:0">Reading this on another device? Enter this code in the app:</p>
    <p style="margin:8px 0 24px;font-size:34px;font-weight:600;letter-spacing:6px">{{ code }}</p>
    {% endif %}
    <p style="margin:0;color:#5A6562;font-size:14px">
      {{ footer }}
      {% if unsubscribe_url %}
      <a href="{{ unsubscribe_url }}" style="color:#5A6562">Turn off reminders</a>
      {% endif %}
    </p>
  </div>
</body>
</html>
