{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Not available here" %}{% endblock %}
{% block accent %}accent-neutral{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "lock-closed" %}</span>
  <h1 class="display">{% translate "Not available here" %}</h1>
  <p>{% blocktranslate with complex_name=complex.name %}This feature is not part of the plan of {{ complex_name }}.{% endblocktranslate %}</p>
{% endblock %}
