{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Something went wrong" %}{% endblock %}
{% block accent %}accent-danger{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "warning" %}</span>
  <h1 class="display">{% translate "Something went wrong" %}</h1>
  <p>{% translate "The problem is on our side. Try again in a moment." %}</p>
{% endblock %}

{% block actions %}
  <a class="button accent-brand" href="">{% icon "refresh" %}{% translate "Retry" %}</a>
{% endblock %}
