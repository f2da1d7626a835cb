{% extends "portal/base.html" %}
{% load i18n %}

{% block content %}
  <div class="stack centered-block">
    <div class="hero">{% block hero %}{% endblock %}</div>
    {% block details %}{% endblock %}
  </div>
{% endblock %}

{% block footer %}
  <footer class="page-footer stack">
    {% block actions %}
      {% if request.user.is_staff %}
        <a class="button accent-brand" href="{% url 'admin:index' %}">{% translate "Go to the console" %}</a>
      {% else %}
        <a class="button accent-brand" href="{% url 'portal:home' %}">{% translate "Go to the portal" %}</a>
      {% endif %}
    {% endblock %}
  </footer>
{% endblock %}
