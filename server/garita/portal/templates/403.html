{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "No access" %}{% endblock %}
{% block accent %}accent-danger{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "lock-closed" %}</span>
  <h1 class="display">{% translate "No access" %}</h1>
  <p>{% translate "Your account cannot open this page." %}</p>
{% endblock %}
