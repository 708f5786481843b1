{% extends "page.html" %}
{% block actions %}
<a class="button" href="{{ app_url }}">Open in Holt</a>
{% if app_store_url or play_store_url %}
<p>
  Don’t have Holt yet? Install it, then open this link again.<br>
  {% if app_store_url %}<a href="{{ app_store_url }}">App Store</a>{% endif %}
  {% if play_store_url %}<a href="{{ play_store_url }}">Google Play</a>{% endif %}
</p>
{% endif %}
{% endblock %}
