{% extends "portal/status_base.html" %}
{% load i18n portal %}

{% block title %}{% translate "Service paused" %}{% endblock %}
{% block accent %}accent-warning{% endblock %}

{% block hero %}
  <span class="icon-tile">{% icon "pause" %}</span>
  <h1 class="display">{% translate "Service paused" %}</h1>
  <p>{% blocktranslate with complex_name=complex.name %}{{ complex_name }} has paused the gatehouse service.{% endblocktranslate %}</p>
{% endblock %}

{% block details %}
  {% if complex.pause_reason %}
    <div class="card field">
      <h2 class="label">{% translate "Reason" %}</h2>
      <p class="row-title">{{ complex.pause_reason }}</p>
    </div>
  {% endif %}
{% endblock %}

{% block actions %}
  <a class="button accent-brand" href="{% url 'portal:home' %}">{% icon "refresh" %}{% translate "Retry" %}</a>
  {% include "portal/_sign_out.html" %}
{% endblock %}
