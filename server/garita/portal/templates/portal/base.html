{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <meta name="theme-color" content="#0b0f19">
    <meta name="format-detection" content="telephone=no">
    <title>{% block title %}{% endblock %} · Garita</title>
    <link rel="icon" href="{% static 'portal/icon.svg' %}" type="image/svg+xml">
    <link rel="stylesheet" href="{% static 'portal/css/theme.css' %}">
    <link rel="stylesheet" href="{% static 'portal/css/layout.css' %}">
    <link rel="stylesheet" href="{% static 'portal/css/cards.css' %}">
    <link rel="stylesheet" href="{% static 'portal/css/controls.css' %}">
    <link rel="stylesheet" href="{% static 'portal/css/sheets.css' %}">
    <script type="module" src="{% static 'portal/js/page.js' %}"></script>
    {% block head %}{% endblock %}
  </head>
  <body class="{% block accent %}accent-brand{% endblock %}">
    {% block header %}{% endblock %}
    <main class="page-content stack">
      {% for message in messages %}
        {% include "portal/_banner.html" with text=message accent="success" icon_name="checkmark-circle" %}
      {% endfor %}
      {% block content %}{% endblock %}
    </main>
    {% block footer %}{% endblock %}
    {% block dialogs %}{% endblock %}
    {% block scripts %}{% endblock %}
  </body>
</html>
