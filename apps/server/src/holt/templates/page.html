<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <title>{{ heading }} · Holt</title>
  <style>
    :root { color-scheme: light dark; --background: #F7F3EA; --text: #1F2A28; --text-muted: #5A6562; --accent: #0B6B52; --on-accent: #FFFDF8; }
    @media (prefers-color-scheme: dark) {
      :root { --background: #131A19; --text: #EFEDE4; --text-muted: #A4B1AD; --accent: #6FD3AC; --on-accent: #08241B; }
    }
    body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 1rem/1.5 Inter, system-ui, sans-serif; text-align: center; }
    main { box-sizing: border-box; width: 100%; max-width: 390px; padding: 24px; }
    svg { width: 150px; }
    h1 { margin: 16px 0 8px; font: 600 1.625rem/1.25 Fraunces, Georgia, serif; text-wrap: balance; }
    p { margin: 0 0 24px; color: var(--text-muted); }
    a { display: inline-block; padding: 10px 12px; color: var(--accent); font-weight: 600; }
    .button { display: block; box-sizing: border-box; width: 100%; margin-bottom: 24px; padding: 13px; border: 0; border-radius: 14px; background: var(--accent); color: var(--on-accent); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
  </style>
</head>
<body>
  <main>
    <div aria-hidden="true">{% include "assistant.svg" %}</div>
    <h1>{{ heading }}</h1>
    <p>{{ description }}</p>
    {% block actions %}{% endblock %}
  </main>
</body>
</html>
