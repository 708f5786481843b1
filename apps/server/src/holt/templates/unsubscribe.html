{% extends "page.html" %}
{% block actions %}
<form method="post"><button class="button">Turn off reminders</button></form>
{% endblock %}
