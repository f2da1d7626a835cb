{% extends "console/details/base.html" %}
{% load console i18n portal %}

{% block aside %}
  <section class="card qr-card">
    {% if original.active %}
      <h2 class="console-heading">{% translate "Resident QR" %}</h2>
      {% qr_code original.qr_token original.name %}
      <p class="console-code">{{ original.qr_token|group_digits }}</p>
      <p class="row-subtitle">{% translate "For entering and for collecting parcels." %}</p>
    {% else %}
      <span class="pill accent-danger">{% translate "Moved out" %}</span>
      <p>{% translate "Their QR and portal access have ended. If they return, add them as a new resident." %}</p>
    {% endif %}
  </section>
{% endblock %}
