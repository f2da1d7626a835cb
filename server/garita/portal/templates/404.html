{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Page not found" %}{% endblock %}
{% block accent %}accent-neutral{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "compass" %}</span>
  <h1 class="display">{% translate "Page not found" %}</h1>
  <p>{% translate "The link may be incomplete or out of date. If someone sent it to you, ask them for a new one." %}</p>
{% endblock %}
