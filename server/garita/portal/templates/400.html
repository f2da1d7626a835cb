{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "That did not work" %}{% endblock %}
{% block accent %}accent-warning{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "warning" %}</span>
  <h1 class="display">{% translate "That did not work" %}</h1>
  <p>{% translate "The request could not be read. Go back and try again." %}</p>
{% endblock %}
