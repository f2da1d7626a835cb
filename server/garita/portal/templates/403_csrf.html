{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "This page expired" %}{% endblock %}
{% block accent %}accent-warning{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "hourglass" %}</span>
  <h1 class="display">{% translate "This page expired" %}</h1>
  <p>{% translate "Nothing was saved. Allow cookies for this site, open the page again and retry." %}</p>
{% endblock %}
